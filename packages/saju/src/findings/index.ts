import { elementOf } from '../rules/characters';
import type { Chart, Finding, Localized, Topic } from '../types';
import { basicDrafts } from './rules/topics';
import { surveyOf } from './survey';
import { timingOf } from './timing';
import { IMAGES, SEASONS } from './words/headlines';

export { periodFindings } from './periods';

export function findingsFor(chart: Chart, _topic: Topic | 'basic', today: string): Finding[] {
  return basicDrafts(surveyOf(chart))
    .filter((draft) => draft !== null)
    .sort((a, b) => b.weight - a.weight)
    .slice(0, 7)
    .map((draft) => ({
      id: draft.id,
      ...draft.word(),
      tone: draft.tone,
      evidence: draft.evidence.map(({ position, part }) => ({ position, part })),
      terms: draft.terms,
      timing: timingOf(chart, today, draft),
    }));
}

export function headlineFor({ day, month }: Chart, _topic: Topic | 'basic'): Localized {
  const [image, season] = [IMAGES[day.stem][elementOf(month.branch)], SEASONS[month.branch]];
  return { ko: `${season.ko} ${image.ko}`, en: `${image.en} of ${season.en}` };
}
