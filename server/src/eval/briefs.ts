import { type Facts, type SessionType, fourPillarsSchema } from '@dalmasil/contract';
import { compatibilityOf } from '@dalmasil/saju/compatibility';
import { findingsFor, headlineFor } from '@dalmasil/saju/findings';
import { fortuneFor } from '@dalmasil/saju/fortune';
import type { Locale, Topic } from '@dalmasil/saju/types';
import { spreadFor } from '@dalmasil/tarot';
import type { ReplyBrief } from '../tellers';
import { JUNHO, MINJI, type SamplePerson, TODAY } from './people';

const TAROT_QUESTION = { ko: '새로 받은 제안을 수락해도 될까요?', en: 'Should I accept the new offer?' };

function sampleFacts(
  type: SessionType,
  topic: Topic | 'basic',
  locale: Locale,
  { chart, timeReading, name }: SamplePerson,
): Facts {
  switch (type) {
    case 'saju':
    case 'sajuDeep':
      return {
        kind: 'saju',
        name: name[locale],
        chart,
        timeReading,
        headline: headlineFor(chart, topic),
        findings: findingsFor(chart, topic, TODAY),
      };
    case 'compatSolo':
    case 'compatRoom': {
      const [a, b] = [MINJI, JUNHO].map((person) => ({
        name: person.name[locale],
        pillars: fourPillarsSchema.parse(person.chart),
      }));
      return { kind: 'compatibility', people: [a, b], compatibility: compatibilityOf(a, b) };
    }
    case 'tarot': {
      const question = TAROT_QUESTION[locale];
      const cards = [0, 16, 44].map((cardId, position) => ({ cardId, position, reversed: position === 1 }));
      return { kind: 'tarot', question, spreadId: spreadFor(question).id, cards };
    }
    case 'face':
      return { kind: 'face' };
    case 'fortune':
      return { kind: 'fortune', name: name[locale], chart, fortune: fortuneFor(chart, 'day', TODAY) };
  }
}

/** The brief for the opening reading of a made-up consultation, with any changes. */
export function sampleBrief(
  type: SessionType,
  changes: Partial<ReplyBrief> = {},
  person: SamplePerson = MINJI,
): ReplyBrief {
  const { locale = 'ko', topic = null } = changes;
  const facts = sampleFacts(type, topic ?? 'basic', locale, person);
  return {
    tellerId: 'love',
    type,
    topic,
    facts,
    locale,
    today: TODAY,
    opening: null,
    history: [],
    question: null,
    ...changes,
  };
}
