import type { Session } from '@dalmasil/contract';

/** Why the teller can't be asked, as it concerns this member. */
type RoomNotice = 'inviterOut' | 'inviterSeesLimit' | 'partnerWaits' | 'partnerAtLimit';

/** A room as one of its members sees it. */
export interface RoomView {
  isInviter: boolean;
  otherName: string;
  presence: 'together' | 'away' | 'alone';
  questionLimit: number;
  questionsUsed: number;
  notice: RoomNotice | null;
}

export function roomViewOf({ room, ownerId, names }: Session, userId: string | null): RoomView | null {
  if (!room) return null;
  const isInviter = ownerId === userId;
  const otherId = room.memberIds.find((id) => id !== userId);
  const atLimit = otherId !== undefined && room.partnerQuestionsUsed >= room.partnerQuestionLimit;

  let notice: RoomNotice | null = null;
  if (!room.inviterCanPay) notice = isInviter ? 'inviterOut' : 'partnerWaits';
  else if (atLimit) notice = isInviter ? 'inviterSeesLimit' : 'partnerAtLimit';

  let presence: RoomView['presence'] = 'alone';
  if (otherId) presence = room.presentIds.includes(otherId) ? 'together' : 'away';

  return {
    isInviter,
    otherName: names[isInviter ? 1 : 0] ?? '',
    presence,
    questionLimit: room.partnerQuestionLimit,
    questionsUsed: room.partnerQuestionsUsed,
    notice,
  };
}
