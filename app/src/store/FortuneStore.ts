import { birthSchema, type FortuneEntry, koreaDay, type Profile, routes } from '@dalmasil/contract';
import type { Fortune } from '@dalmasil/saju/types';
import { makeAutoObservable, reaction } from 'mobx';
import type { ApiClient } from '../services/api/ApiClient';
import type { Cache, Shelf } from '../services/cache/Cache';
import type { AccountStore } from './AccountStore';
import type { ProfilesStore } from './ProfilesStore';
import { Resource } from './Resource';

const MINUTE_MS = 60_000;

export type Period = Pick<Fortune, 'scope' | 'date'>;

/** Changes when a profile's birth is edited, so that the old birth's fortunes are never shown for it. */
function subjectOf(profile: Profile): string {
  return [profile.id, ...birthSchema.keyof().options.map((field) => profile[field]), ''].join('|');
}

export class FortuneStore {
  /** Today's date in Korea. */
  day = koreaDay(new Date());
  private readonly entries = new Map<string, Resource<FortuneEntry>>();
  private readonly shelf: Shelf<FortuneEntry>;

  constructor(
    private readonly api: ApiClient,
    cache: Cache,
    account: AccountStore,
    private readonly profiles: ProfilesStore,
  ) {
    this.shelf = cache.shelf('fortunes');
    makeAutoObservable<this, 'entries' | 'shelf'>(this, { entries: false, shelf: false }, { autoBind: true });
    reaction(() => account.userId, this.forget);
    reaction(() => profiles.main && subjectOf(profiles.main), this.refresh);
    reaction(() => profiles.list.value?.map(subjectOf).join(), this.prune);
    this.followClock();
  }

  /** The main profile's latest daily fortune. Offline, it may be an earlier day's: see its `date`. */
  get today(): FortuneEntry | undefined {
    const { main } = this.profiles;
    return main && this.of(main).value;
  }

  /** A profile's fortune for a period or, with none, for whichever day it is when it loads. */
  of(profile: Profile, period?: Period): Resource<FortuneEntry> {
    const id = subjectOf(profile) + (period ? `${period.scope}|${period.date}` : 'today');
    const entry =
      this.entries.get(id) ??
      new Resource(this.shelf, id, () =>
        this.api.call(routes.getFortune, { query: { profileId: profile.id, date: this.day, ...period } }),
      );
    this.entries.set(id, entry);
    return entry;
  }

  /** Never rejects. */
  async refresh(): Promise<void> {
    this.day = koreaDay(new Date());
    const { main } = this.profiles;
    if (main) await this.of(main).load();
  }

  /** Looks every minute, since one long timer would fall behind while the phone sleeps. */
  private followClock(): void {
    this.day = koreaDay(new Date());
    setTimeout(this.followClock, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  /** Drops the fortunes of profiles that were deleted or edited. */
  private async prune(): Promise<void> {
    const ids = await this.shelf.ids();
    const subjects = this.profiles.list.value?.map(subjectOf);
    for (const id of ids) {
      if (subjects?.every((subject) => !id.startsWith(subject))) void this.shelf.remove(id);
    }
  }

  private forget(): void {
    for (const entry of this.entries.values()) entry.reset();
    this.entries.clear();
  }
}
