import type { Session } from '@dalmasil/contract';
import { i18n } from '../locales';
import { shareText } from './shareText';

export async function shareInvite({ names, room }: Session): Promise<boolean> {
  return room !== null && shareText(i18n.t('room.invitation', { name: names[0], url: room.inviteUrl }));
}
