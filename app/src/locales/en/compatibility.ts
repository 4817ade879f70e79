import type { compatibility as ko } from '../ko/compatibility';
import type { Translation } from '../translation';

export const compatibility: Translation<typeof ko> = {
  mode: 'How to read it',
  modes: { alone: 'Alone', together: 'Together' },
  me: 'Your chart',
  partner: 'The other person',
  unnamed: 'Partner',
  nameOptional: 'Optional',
  someoneNew: 'Someone new',
  alone: { title: 'Who’s on your mind?', hint: 'They won’t be told, and you don’t need their birth time.' },
  together: {
    title: 'One reading, side by side',
    link: {
      title: 'All it takes is a link',
      detail: 'They have {{hours}} hours to join, with no app or account.',
    },
    payer: {
      title: 'You pay for both',
      detail:
        '{{room}} rights for the room, and {{question}} for each question, whoever asks. If nobody joins, you get them back.',
    },
    create: 'Create an invite link',
  },
  couple: '{{first}} and {{second}}',
  parts: { attraction: 'Attraction', home: 'Home life', balance: 'Balance', conversation: 'Conversation' },
  links: {
    title: 'Where your charts meet',
    end: '{{name}}’s {{character}}',
    hint: 'Tap one to light it up',
    none: 'Nothing in your charts binds or clashes, which leaves each of you room to be yourself.',
  },
  findings: 'Why it reads this way',
  ask: 'Ask {{teller}} about us',
  noCharts: {
    title: 'There’s no match to show',
    message: 'It needs both people’s charts, and one of them isn’t here.',
  },
};
