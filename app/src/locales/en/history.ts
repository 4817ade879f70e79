import type { history as ko } from '../ko/history';
import type { Translation } from '../translation';

export const history: Translation<typeof ko> = {
  titles: {
    saju: '{{name}}’s Saju',
    sajuDeep: '{{topic}} for {{name}}',
    compatSolo: '{{name}} and {{other}}’s match',
    compatRoom: 'Together with {{name}}',
    fortune: '{{name}}’s fortune',
  },
  line: '{{teller}}: {{preview}}',
  states: {
    waiting: '{{teller}} · Waiting for your partner',
    closed: '{{teller}} · This room is closed',
    open: '{{teller}} · Open to see the reading',
  },
  groups: { today: 'Today', yesterday: 'Yesterday', week: 'Last 7 days' },
  formats: { month: 'MMMM YYYY', day: 'MMM D', weekday: 'ddd' },
  search: {
    open: 'Search history',
    close: 'Close search',
    label: 'Search',
    placeholder: 'A name, or something said',
  },
  filters: {
    type: 'Type',
    all: 'All',
    teller: 'Teller',
    anyTeller: 'All tellers',
    tellerNow: 'Choose a teller, now {{teller}}',
  },
  edit: 'Edit',
  done: 'Done',
  deleteRow: 'Delete {{title}}',
  leave: 'Leave',
  leaveRow: 'Leave {{title}}',
  deleted: 'Conversation deleted',
  left: 'You left the room',
  deleteFailed: 'That couldn’t be deleted, so it’s back in your history.',
  rooms: {
    owner: {
      title: 'Delete this room?',
      message: 'Your partner will lose the room and its conversation too.',
    },
    waiting: {
      title: 'Cancel the invite and delete?',
      message: 'The link you sent will stop working, and you get your rights back.',
    },
    partner: {
      title: 'Leave this room?',
      message:
        'It’s removed from your history only. Whoever invited you keeps the conversation, with your messages.',
    },
  },
  empty: {
    title: 'No conversations yet',
    message: 'Your readings gather here, ready to pick up again.',
    action: 'Start a reading',
  },
  noMatch: {
    title: 'Nothing matches',
    message: 'Try other words, or clear the filters.',
    action: 'Show everything',
  },
  notSaved: {
    title: 'No history is saved on this device',
    message: 'It will load as soon as you’re back online.',
  },
  savedOnly: 'Showing only what is saved on this device.',
  stale: 'Your latest history didn’t load.',
  older: 'Show older',
  olderFailed: 'Older conversations didn’t load.',
};
