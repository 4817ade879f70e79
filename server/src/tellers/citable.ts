import { findingsFor, periodFindings } from '@dalmasil/saju/findings';
import type { Chart, Finding, Topic } from '@dalmasil/saju/types';
import type { ReplyBrief } from './brief';
import { topicsOf } from './topics';

export interface FindingGroup {
  about: Topic | 'the person' | 'the present time' | 'compatibility' | 'fortune';
  findings: Finding[];
}

/** How many findings a follow-up gets on its topics, shared out among them, and on the person. */
const ON_TOPICS = 4;
const ON_THE_PERSON = { besideATopic: 2, alone: 5 };

const workedOut = new WeakMap<Chart, Record<string, Finding[] | undefined>>();

/** A conversation's questions keep asking for the same findings of one chart. */
function once(chart: Chart, key: string, workOut: () => Finding[]): Finding[] {
  const known = workedOut.get(chart) ?? {};
  workedOut.set(chart, known);
  return (known[key] ??= workOut());
}

function topFindings(chart: Chart, topic: Topic | 'basic', today: string, most: number): Finding[] {
  return once(chart, `${today} ${topic} ${most}`, () => findingsFor(chart, topic, today, most));
}

function presentTime(chart: Chart, today: string): FindingGroup {
  return { about: 'the present time', findings: once(chart, today, () => periodFindings(chart, today)) };
}

/** A question may come months after the reading and be on another topic, so these are worked out afresh. */
function onAskedTopics(chart: Chart, brief: ReplyBrief): FindingGroup[] {
  const topics = topicsOf(brief);
  const each = Math.ceil(ON_TOPICS / topics.length);
  return topics.map((topic) => ({
    about: topic,
    findings: topFindings(chart, topic, brief.today, each),
  }));
}

function forSajuQuestion(chart: Chart, brief: ReplyBrief): FindingGroup[] {
  const topics = onAskedTopics(chart, brief);
  const most = topics.length > 0 ? ON_THE_PERSON.besideATopic : ON_THE_PERSON.alone;
  const findings = topFindings(chart, 'basic', brief.today, most);
  return [...topics, { about: 'the person', findings }, presentTime(chart, brief.today)];
}

/** The findings that a reply may cite, most relevant first. An opening reading gets those on the screen. */
export function citableFindings(brief: ReplyBrief): FindingGroup[] {
  const { facts, question, topic, today } = brief;
  switch (facts?.kind) {
    case 'saju':
      return question
        ? forSajuQuestion(facts.chart, brief)
        : [{ about: topic ?? 'the person', findings: facts.findings }, presentTime(facts.chart, today)];
    case 'fortune': {
      const fortune: FindingGroup = { about: 'fortune', findings: facts.fortune.reasons };
      return question
        ? [...onAskedTopics(facts.chart, brief), fortune, presentTime(facts.chart, today)]
        : [fortune];
    }
    case 'compatibility':
      return [{ about: 'compatibility', findings: facts.compatibility.findings }];
    default:
      return [];
  }
}
