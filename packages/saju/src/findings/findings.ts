import { splitDate } from '../calendar/civil';
import type { Chart, Finding, Topic } from '../types';
import { RULES } from './rules/topics';
import { surveyOf } from './survey';
import { timingOf } from './timing';

const MOST_FINDINGS = 7;

/** Five to seven findings, weightiest first. */
export function findingsFor(chart: Chart, topic: Topic | 'basic', today: string): Finding[] {
  return RULES[topic](surveyOf(chart), splitDate(today).year)
    .filter((draft) => draft !== null)
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MOST_FINDINGS)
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
