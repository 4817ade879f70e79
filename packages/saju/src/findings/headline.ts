import { elementOf } from '../rules/characters';
import type { Chart, Localized, Topic } from '../types';
import * as career from './words/career';
import { IMAGES, SEASONS } from './words/headlines';
import * as health from './words/health';
import * as love from './words/love';
import * as study from './words/study';
import * as wealth from './words/wealth';

function imageOf({ day, month }: Chart): Localized {
  const [image, season] = [IMAGES[day.stem][elementOf(month.branch)], SEASONS[month.branch]];
  return { ko: `${season.ko} ${image.ko}`, en: `${image.en} of ${season.en}` };
}

/** A topic's headline pictures a finding that the topic always has. */
export function headlineFor(chart: Chart, topic: Topic | 'basic'): Localized {
  switch (topic) {
    case 'basic':
      return imageOf(chart);
    case 'wealth':
      return wealth.HEADLINES[chart.structure];
    case 'love':
      return love.HEADLINES[chart.day.stem];
    case 'career':
      return career.HEADLINES[chart.structure];
    case 'health':
      return health.HEADLINES[chart.helpfulElement];
    case 'study':
      return study.HEADLINES[chart.structure];
  }
}
