import { koreaDay, type NamedBirth, type Person, type SessionRequest } from '@dalmasil/contract';
import { computeChart, computePillars, explainTime } from '@dalmasil/saju';
import { compatibilityOf } from '@dalmasil/saju/compatibility';
import { findingsFor, headlineFor } from '@dalmasil/saju/findings';
import type { Topic } from '@dalmasil/saju/types';
import { fortuneOn } from '../fortune/fortune';
import { type Caller, requireMember } from '../platform/api';
import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/problem';
import { readBirth } from '../profiles/births';
import { takeCards } from '../tarot/decks';
import type { Subject } from './opening';

/** A name and pillars, with no birth date. */
export function personOf(birth: NamedBirth, today: string): Person {
  const { solarDate, ...pillars } = computePillars(birth, today);
  return { name: birth.name, pillars };
}

export function coupleSubject(profileIds: string[], people: [Person, Person]): Subject {
  const facts = { kind: 'compatibility', people, compatibility: compatibilityOf(...people) } as const;
  return { profileIds, names: people.map(({ name }) => name), facts };
}

function sajuFacts(birth: NamedBirth, topic: Topic | 'basic', today: string): Subject['facts'] {
  const chart = computeChart(birth, today);
  return {
    kind: 'saju',
    name: birth.name,
    chart,
    timeReading: explainTime(birth, today),
    headline: headlineFor(chart, topic),
    findings: findingsFor(chart, topic, today),
  };
}

/** The subject of a reading that rests on births, given those of the request's profiles. */
export function chartSubject(
  request: Exclude<SessionRequest, { type: 'tarot' }>,
  births: NamedBirth[],
  today: string,
): Subject {
  const { profileIds } = request;
  const [birth] = births;
  const about = { profileIds, names: [birth.name] };
  switch (request.type) {
    case 'saju':
      return { ...about, facts: sajuFacts(birth, 'basic', today) };
    case 'sajuDeep':
      return { ...about, facts: sajuFacts(birth, request.topic, today) };
    case 'fortune': {
      const chart = computeChart(birth, today);
      return {
        ...about,
        facts: { kind: 'fortune', name: birth.name, chart, fortune: fortuneOn(chart, request, today) },
      };
    }
    case 'compatSolo': {
      const couple = request.partner ? [...births, request.partner] : births;
      if (couple.length !== 2 || profileIds[0] === profileIds[1]) {
        throw new Refusal(
          'invalid_input',
          'profileIds: expected two different profiles, or one and a partner',
        );
      }
      return coupleSubject(profileIds, [personOf(couple[0], today), personOf(couple[1], today)]);
    }
  }
}

/** Works out what a new session is about. */
export async function subjectOf(
  platform: Platform,
  caller: Caller,
  request: SessionRequest,
): Promise<Subject> {
  if (request.type === 'tarot') {
    const { question, spreadId, cards, care } = await takeCards(platform, caller, request);
    // Facts go into every prompt, and signs of self-harm never reach the model.
    const facts = { kind: 'tarot', question: care ? '' : question, spreadId, cards } as const;
    return { profileIds: [], names: [], facts, care: care ? { question, reply: care } : undefined };
  }
  if (request.type !== 'saju') requireMember(caller);
  const births = await Promise.all(request.profileIds.map((id) => readBirth(platform.db, id, caller.id)));
  return chartSubject(request, births, koreaDay(platform.now()));
}
