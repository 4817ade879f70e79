import type { tellers as ko } from '../ko/tellers';
import type { Translation } from '../translation';

export const tellers: Translation<typeof ko> = {
  bigPicture: { name: 'Cheongsan', specialty: 'Life’s big picture', tone: 'Unhurried and deep' },
  love: { name: 'Yeonu', specialty: 'Love and relationships', tone: 'Warm and perceptive' },
  action: { name: 'Dojin', specialty: 'Practical action plans', tone: 'Clear and direct' },
  daily: { name: 'Bori', specialty: 'Everyday worries', tone: 'Light and playful' },
};
