import { LIMITS, type User } from '@dalmasil/contract';
import type { Sql } from '../platform/database';

/** One use of something that a guest, a profile or a room's partner is allowed a number of times. */
export interface AllowanceUse {
  kind: 'guestReading' | 'guestQuestion' | 'freeReading' | 'partnerQuestion';
  subjectId: string;
  slot: number;
}

/** The next use, or null when all are used. Two requests that pick one slot can't both store it. */
export function nextUse(
  used: AllowanceUse[],
  kind: AllowanceUse['kind'],
  subjectId: string,
  times: number,
): AllowanceUse | null {
  const taken = used.filter((use) => use.kind === kind && use.subjectId === subjectId).map((use) => use.slot);
  if (taken.length >= times) return null;
  let slot = 1;
  while (taken.includes(slot)) slot += 1;
  return { kind, subjectId, slot };
}

export async function guestAllowanceLeft(
  sql: Sql,
  userId: string,
): Promise<NonNullable<User['guestAllowance']>> {
  const uses = await sql.query<Pick<AllowanceUse, 'kind'>>(
    'select kind from allowance_uses where subject_id = $1',
    [userId],
  );
  const used = (kind: AllowanceUse['kind']): number => uses.filter((use) => use.kind === kind).length;
  return {
    readings: LIMITS.guestReadings - used('guestReading'),
    questions: LIMITS.guestQuestions - used('guestQuestion'),
  };
}
