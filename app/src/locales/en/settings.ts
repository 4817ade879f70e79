import type { settings as ko } from '../ko/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof ko> = {
  member: 'Dalmasil member',
  guest: {
    title: 'Sign up to keep your readings',
    message: 'They follow you to a new phone, and you can try compatibility, tarot and face readings.',
    action: 'Sign up or sign in',
  },
  profiles: '{{count}} saved',
  store: 'Rights store',
  storeHint: 'Earn, buy and track rights',
  language: 'Language',
  languages: { ko: '한국어', en: 'English' },
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  contact: 'Contact us',
  version: 'Dalmasil {{version}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'This device will be cleared. Your readings and rights will be there when you sign in again.',
  },
  deletion: {
    action: 'Delete my data',
    title: 'Delete all your data?',
    guestMessage: 'Your profiles and readings are deleted at once. This can’t be undone.',
    message:
      'Your account, profiles and readings are deleted at once, and every device is signed out. This can’t be undone. Purchase records are kept as the law requires, with no link to your account.',
    rightsLost: 'You will also lose your {{count}} rights.',
    rightsLost_one: 'You will also lose your {{count}} right.',
    confirm: 'Delete everything',
    done: 'Your data has been deleted',
  },
};
