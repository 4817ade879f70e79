import { Appearance, Platform } from 'react-native';
import { i18n } from '../locales';
import type { PreferencesStore } from '../store/PreferencesStore';

/** Tells what lies outside React: i18next, the browser's screen reader, the phone's keyboard and pickers. */
export function applyPreferences({ locale, theme }: PreferencesStore): void {
  void i18n.changeLanguage(locale);
  if (Platform.OS === 'web') document.documentElement.lang = locale;
  else Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
