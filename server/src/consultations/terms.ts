import { COSTS, LIMITS } from '@dalmasil/contract';
import { type Caller, requireMember } from '../platform/api';
import { brokenConstraint } from '../platform/database';
import { Refusal } from '../platform/problem';
import { type AllowanceUse, nextUse } from './allowances';
import type { Situation } from './situation';

/** What a reply takes. The session's owner always pays, also for a partner's question. */
export interface Terms {
  item: keyof typeof COSTS;
  cost: number;
  uses: AllowanceUse[];
}

function signUpFirst(): never {
  throw new Refusal('signup_required', "A guest's allowance is used up. Sign up to go on.");
}

function openingTerms({ type, profileIds, allowancesUsed }: Situation, asker: Caller): Terms {
  const paid = { item: type, cost: COSTS[type], uses: [] };
  if (type === 'compatRoom') return paid;
  if (type !== 'saju') {
    requireMember(asker);
    return paid;
  }
  const free = nextUse(allowancesUsed, 'freeReading', profileIds[0], 1);
  if (!asker.isGuest) return free ? { item: type, cost: 0, uses: [free] } : paid;
  const trial = nextUse(allowancesUsed, 'guestReading', asker.id, LIMITS.guestReadings);
  return free && trial ? { item: type, cost: 0, uses: [free, trial] } : signUpFirst();
}

function questionTerms(
  { id, ownerId, allowancesUsed, partnerQuestionLimit }: Situation,
  asker: Caller,
): Terms {
  const paid: Terms = { item: 'question', cost: COSTS.question, uses: [] };
  if (asker.id !== ownerId) {
    const use = nextUse(allowancesUsed, 'partnerQuestion', id, partnerQuestionLimit ?? 0);
    if (!use) throw new Refusal('question_limit', 'You have asked as many questions as the inviter allows.');
    return { ...paid, uses: [use] };
  }
  if (!asker.isGuest) return paid;
  const use = nextUse(allowancesUsed, 'guestQuestion', asker.id, LIMITS.guestQuestions);
  return { ...paid, cost: 0, uses: [use ?? signUpFirst()] };
}

export function termsFor(situation: Situation, asker: Caller, isOpening: boolean): Terms {
  return isOpening ? openingTerms(situation, asker) : questionTerms(situation, asker);
}

/** The database is what refuses a spend that the balance can't cover. */
export function refuseIfShort(error: unknown, cost: number): never {
  throw brokenConstraint(error) === 'rights_never_negative' ? tooFewRights(cost) : error;
}

export function tooFewRights(cost: number): Refusal {
  return new Refusal('insufficient_rights', 'The balance does not cover this.', { cost });
}
