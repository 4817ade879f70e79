import type { home as ko } from '../ko/home';
import type { Translation } from '../translation';

export const home: Translation<typeof ko> = {
  tiles: {
    saju: { title: 'Saju', hint: 'Your birth chart' },
    compatibility: { title: 'Compatibility', hint: 'Solo or together' },
    tarot: { title: 'Tarot', hint: 'Ask three cards' },
    face: { title: 'Face reading', hint: 'From a photo' },
    fortune: { title: 'Fortune', hint: 'Day and month' },
    history: { title: 'History', hint: 'Past readings' },
  },
  whoseSaju: 'Whose Saju shall we read?',
  resume: 'Pick up where you left off',
  guest: {
    title: 'Sign up to keep your readings',
    message: 'For now they open only on this device. An e-mail address is all it takes.',
  },
};
