import type { fortune as ko } from '../ko/fortune';
import type { Translation } from '../translation';

export const fortune: Translation<typeof ko> = {
  formats: { day: 'ddd, MMM D', dayOfYear: 'ddd, MMM D, YYYY', month: 'MMMM YYYY', shortDay: 'ddd D' },
  pillar: { day: '{{pillar}} day', month: '{{pillar}} month' },
  hours: {
    am: 'AM',
    pm: 'PM',
    within: '{{from}}–{{to}} {{fromHalf}}',
    across: '{{from}} {{fromHalf}}–{{to}} {{toHalf}}',
  },
  charms: { color: 'Lucky colour', direction: 'Lucky direction', hours: 'Good hours' },
  earlier: 'This is the last fortune saved. Today’s will show once you’re connected.',
  period: 'Period',
  views: { today: 'Today', month: 'This month', otherMonth: 'By month', date: 'Pick a date' },
  whose: 'Whose fortune?',
  changeProfile: 'See someone else’s fortune, now {{name}}',
  somebodyNew: 'Someone new',
  advice: { day: 'Advice for the day', month: 'Advice for the month', today: 'Today’s advice' },
  reasons: 'Why this score',
  calendar: {
    day: '{{date}}, score {{score}}',
    bestDay: '{{date}}, score {{score}}, one of the best days',
    best: 'Best days',
    points: 'Score {{score}}',
    hint: 'Tap a day to open its fortune',
  },
  date: {
    label: 'Date',
    placeholder: 'e.g. {{example}}',
    hint: 'Year, month, day. Any date from {{first}} to {{last}}.',
    pick: 'Choose from a calendar',
    emptyTitle: 'Which day is on your mind?',
    emptyMessage: 'An interview, a move, a first date. See how a day that matters is likely to run.',
    tomorrow: 'See tomorrow',
    errors: {
      outOfRange: 'Choose a date from {{first}} to {{last}}.',
      noSuchDate: 'That date isn’t in the calendar. Check the month and day.',
      ambiguous: 'That could be more than one day. Use the everyday calendar: four-digit year, month, day.',
      unreadable: 'A date needs a year, a month and a day, like {{example}}.',
    },
  },
  ask: 'Ask a teller about it',
  addWidget: 'Add the home-screen widget',
  disclaimer:
    'Worked out from the birth chart, for entertainment. Rely on facts and experts for big decisions.',
  noProfile: {
    title: 'What kind of day is it?',
    message: 'Tell us when you were born, and get a fortune of your own every day.',
    action: 'Enter my birth date',
  },
  awaits: {
    today: { title: 'A score every morning', subtitle: 'With your lucky colour and hours' },
    month: { title: 'The month’s best days', subtitle: 'Its ups and downs on one calendar' },
    date: { title: 'A look at any big day', subtitle: 'An interview, a move, a first date' },
  },
  notSaved: { title: 'This fortune isn’t saved yet', message: 'It will show as soon as you’re back online.' },
};
