import { autorun } from 'mobx';
import type { WidgetService } from '../services/WidgetService';
import type { AccountStore } from './AccountStore';
import type { FortuneStore } from './FortuneStore';
import type { PreferencesStore } from './PreferencesStore';
import type { ProfilesStore } from './ProfilesStore';

interface Sources {
  account: AccountStore;
  profiles: ProfilesStore;
  fortunes: FortuneStore;
  preferences: PreferencesStore;
}

/** Keeps the widget in step with the running app. Call it once the account has been restored. */
export function feedWidget(
  widget: WidgetService,
  { account, profiles, fortunes, preferences }: Sources,
): void {
  autorun(() => {
    const hasNobody = account.userId === null || profiles.list.value?.length === 0;
    // A fortune that is still loading is undefined, which leaves the last one up.
    widget
      .update({ entry: hasNobody ? null : fortunes.today, locale: preferences.locale })
      .catch(console.warn);
  });
}
