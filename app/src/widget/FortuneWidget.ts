import { koreaDay, routes } from '@dalmasil/contract';
import type { ApiClient } from '../services/api/ApiClient';
import { isApiError } from '../services/api/ApiError';
import type { Vault } from '../services/Vault';
import type { WidgetContent, WidgetEntry, WidgetService } from '../services/WidgetService';
import { faceOf, type WidgetFace } from './face';

/** The widget's day begins at 00:05 in Korea. */
const DAY_STARTS_MS = 5 * 60_000;

/** The keychain is for small values. */
function shownPart({
  profileId,
  date,
  score,
  headline,
  luckyColor,
  luckyDirection,
}: WidgetEntry): WidgetEntry {
  return { profileId, date, score, headline, luckyColor, luckyDirection };
}

/** Decides what the widget shows. The app and the background runs share it; a platform only draws. */
export class FortuneWidget implements WidgetService {
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly draw: (face: WidgetFace) => void | Promise<void>,
    private readonly api: ApiClient,
    private readonly vault: Vault,
    private readonly now: () => Date,
  ) {}

  async face(): Promise<WidgetFace> {
    return faceOf(await this.held());
  }

  update({ entry, locale }: Partial<WidgetContent>): Promise<void> {
    return this.change((held) => ({
      entry: entry === undefined ? held.entry : this.laterOf(held.entry, entry),
      locale: locale ?? held.locale,
    }));
  }

  /** Fetches the day's entry if it is due. When it can't, it rejects, and the last entry stays. */
  async refresh(): Promise<void> {
    const { entry } = await this.held();
    const dueDay = koreaDay(new Date(this.now().getTime() - DAY_STARTS_MS));
    if (!entry || entry.date === dueDay || entry.date === koreaDay(this.now())) return;

    const fetched = await this.fetchToday(entry.profileId);
    // The user may have signed out, or the app have fed the widget, while the request was on its way.
    await this.change((held) =>
      held.entry?.profileId === entry.profileId && held.entry.date === entry.date
        ? { ...held, entry: fetched }
        : held,
    );
  }

  /** Null once the account or the profile is gone. The server says which day it is, so none is ever ahead. */
  private async fetchToday(profileId: string): Promise<WidgetEntry | null> {
    try {
      return shownPart(await this.api.call(routes.getFortune, { query: { profileId } }));
    } catch (error) {
      if (isApiError(error, 'unauthorized', 'not_found')) return null;
      throw error;
    }
  }

  /** An app that starts offline offers its cached entry, which a background run may have overtaken. */
  private laterOf(held: WidgetEntry | null, offered: WidgetEntry | null): WidgetEntry | null {
    if (!offered) return null;
    const overtaken =
      held?.profileId === offered.profileId && held.date > offered.date && held.date <= koreaDay(this.now());
    return overtaken ? held : shownPart(offered);
  }

  private async held(): Promise<WidgetContent> {
    return (await this.vault.read('widget')) ?? { entry: null, locale: 'ko' };
  }

  /** Reads first, so that a keychain that is still locked after a restart changes nothing. */
  private change(next: (held: WidgetContent) => WidgetContent): Promise<void> {
    const done = this.queue.then(async () => {
      const content = next(await this.held());
      await this.vault.write('widget', content);
      await this.draw(faceOf(content));
    });
    this.queue = done.catch(() => null);
    return done;
  }
}
