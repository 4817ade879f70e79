import type { widget as ko } from '../ko/widget';
import type { Translation } from '../translation';

export const widget: Translation<typeof ko> = {
  face: {
    empty: 'Tap to see your daily fortune',
    dateFormat: 'MMM D',
    weekdayFormat: 'ddd',
    charms: 'Lucky: {{color}} · {{direction}}',
  },
  sizes: { small: 'Small widget', wide: 'Wide widget' },
  guide: {
    title: 'Home-screen widget',
    heading: 'Your day at a glance',
    hint: 'Your score and advice, without opening the app.',
    needsApp: 'The widget needs the installed phone app.',
    pinWide: 'Add the wide widget',
    pinSmall: 'Add the small widget',
    cannotPin: 'Your home screen can’t add it from here. Follow the steps instead.',
    steps: 'How to add it',
    phone: 'Kind of phone',
    ios: {
      name: 'iPhone',
      hold: 'Touch and hold an empty spot on your Home Screen until the apps jiggle.',
      find: 'Tap Edit, then Add Widget (or +), and search for Dalmasil.',
      place: 'Swipe to the size you like, then tap Add Widget.',
    },
    android: {
      name: 'Android',
      hold: 'Touch and hold an empty spot on your home screen.',
      find: 'Tap Widgets and look for Dalmasil.',
      place: 'Hold the size you like and drag it into place.',
    },
    refresh:
      'A new fortune arrives after 00:05 Korea time each day, or later if your phone is saving power. Offline, the widget keeps the last one, with its date.',
  },
  morning: {
    title: 'Morning notification',
    hint: 'Once a day, at a time you choose',
    needsApp: 'Notifications need the phone app',
    text: 'Your fortune is ready. How does today score?',
    refused: 'Notifications are off for Dalmasil. Allow them in your phone’s settings.',
    openSettings: 'Open phone settings',
    failed: 'We couldn’t set the notification. Switch it on again.',
    time: 'Notification time',
    half: 'AM or PM',
    hour: 'Hour',
    minute: 'Minute',
    hourLabel: '{{value}} o’clock',
    minuteLabel: '{{value}} minutes',
    confirm: 'Notify me daily at {{time}}',
  },
};
