import { splitDate } from '../calendar/civil';
import type { Chart, Finding, Topic } from '../types';
import { RULES } from './rules/topics';
import { surveyOf } from './survey';
import { timingOf } from './timing';

/** The weightiest findings first. A chart has at least five on each topic. */
export function findingsFor(chart: Chart, topic: Topic | 'basic', today: string, most = 7): Finding[] {
  return RULES[topic](surveyOf(chart), splitDate(today).year)
    .filter((draft) => draft !== null)
    .sort((a, b) => b.weight - a.weight)
    .slice(0, most)
    .map((draft) => {
      const { label, text } = draft.word();
      return {
        id: `${topic}-${draft.id}`,
        label,
        text,
        tone: draft.tone,
        evidence: draft.evidence.map(({ position, part }) => ({ position, part })),
        terms: draft.terms,
        timing: timingOf(chart, today, draft),
      };
    });
}
