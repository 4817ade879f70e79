import type { tellers as ko } from '../ko/tellers';
import type { Translation } from '../translation';

export const tellers: Translation<typeof ko> = {
  bigPicture: {
    name: 'Cheongsan',
    specialty: 'Life’s big picture',
    tone: 'Calm and deep',
    greeting: 'No hurry. Let us see where the river runs.',
  },
  love: {
    name: 'Yeonu',
    specialty: 'Love and dating',
    tone: 'Warm and gentle',
    greeting: 'Tell me what’s been on your heart.',
  },
  action: {
    name: 'Dojin',
    specialty: 'Practical plans',
    tone: 'Clear and direct',
    greeting: 'What to do and when, step by step.',
  },
  daily: {
    name: 'Bori',
    specialty: 'Everyday worries',
    tone: 'Light and playful',
    greeting: 'There you are! Go on, ask me anything.',
  },
  picker: {
    title: 'Who will you talk to?',
    hint: 'Each has their own eye and voice.',
    sajuOf: '{{name}}’s Saju',
    read: 'Saved',
    button: '{{action}} · {{price}}',
    signUp: 'Sign up',
    actions: {
      reopen: 'Reopen {{teller}}’s reading',
      saju: 'Saju with {{teller}}',
      compatSolo: 'Ask {{teller}} about us',
      compatRoom: 'Open a room with {{teller}}',
      tarot: 'Tarot with {{teller}}',
      face: 'Face reading with {{teller}}',
      fortune: 'Ask {{teller}} about it',
    },
  },
};
