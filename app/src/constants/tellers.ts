import type { TellerId } from '@dalmasil/contract';
import boriAvatar from '../../assets/tellers/bori-avatar.webp';
import bori from '../../assets/tellers/bori.webp';
import cheongsanAvatar from '../../assets/tellers/cheongsan-avatar.webp';
import cheongsan from '../../assets/tellers/cheongsan.webp';
import dojinAvatar from '../../assets/tellers/dojin-avatar.webp';
import dojin from '../../assets/tellers/dojin.webp';
import yeonuAvatar from '../../assets/tellers/yeonu-avatar.webp';
import yeonu from '../../assets/tellers/yeonu.webp';

/** Width over height. */
export const PORTRAIT_RATIO = 340 / 500;

/** A portrait is the whole card. An avatar is the face, cut square. */
export const TELLER_ART: Record<TellerId, { portrait: number; avatar: number }> = {
  bigPicture: { portrait: cheongsan, avatar: cheongsanAvatar },
  love: { portrait: yeonu, avatar: yeonuAvatar },
  action: { portrait: dojin, avatar: dojinAvatar },
  daily: { portrait: bori, avatar: boriAvatar },
};
