import { COSTS, type Profile, type TellerId, type User } from '@dalmasil/contract';
import type { Intent } from '../../navigation/intent';

type PickerKind = Exclude<Intent['kind'], 'join'>;

/** Whose speciality is nearest, and so who is chosen to begin with. */
export const SUGGESTED_TELLERS: Record<PickerKind, TellerId> = {
  saju: 'love',
  compatSolo: 'love',
  compatRoom: 'love',
  tarot: 'daily',
  face: 'bigPicture',
  fortune: 'daily',
};

/** The basic readings that a profile already has, newest first. They reopen for free. */
export function savedReadings(kind: PickerKind, profile: Profile | undefined): Profile['readings'] {
  return kind === 'saju' && profile ? profile.readings.filter(({ topic }) => topic === null) : [];
}

/** What the server will ask for a new consultation: a number of rights, or that a guest signs up first. */
export function priceOf(
  kind: PickerKind,
  profile: Profile | undefined,
  user: User | null,
): number | 'signUp' {
  const isFree = kind === 'saju' && profile?.freeReadingLeft;
  if (user?.guestAllowance) return isFree && user.guestAllowance.readings > 0 ? 0 : 'signUp';
  return isFree ? 0 : COSTS[kind];
}
