import { routes } from '@dalmasil/contract';
import { LINES, regular } from '../cast';
import type { Tour } from '../tour';

export const compatibility: Tour = async ({ stack, locale, open }) => {
  const me = await regular(stack, locale);
  const app = await open(me.person, '/compatibility');
  await app.show('Alone', 'compatibility.alone.title', { whole: true });
  await app.tap('compatibility.modes.together', 'radio');
  await app.show('Together', 'compatibility.together.title', { whole: true });
  await app.showOffline('Together');

  await app.configure({ publicUrl: 'https://dalmasil.example' });
  await app.page.goto(`/compatibility/${(await me.match()).id}`);
  await app.show('Compatibility', 'compatibility.findings', { whole: true });
  await app.showOverlay('Match card', 'share.open', app.find('img', 'share.preview'));
  await app.showOverlay('Evidence', 'chat.evidence');
};

const THREE_DAYS = 72 * 3_600_000;

export const invitation: Tour = async ({ stack, locale, open }) => {
  const me = await regular(stack, locale);
  const [cancelled, taken, unused] = [await me.invite(), await me.invite(), await me.invite()];
  const linkTo = ({ inviteToken }: typeof taken) => `/join/${inviteToken}`;

  const inviter = await open(me.person, `/waiting/${cancelled.id}`);
  await inviter.show('Waiting', 'room.waiting.title');
  await inviter.showOffline('Waiting');
  await inviter.tap('room.cancel.action');
  await inviter.show('Cancel the invite', 'room.cancel.title');
  await inviter.tap('room.cancel.confirm');
  await inviter.show('Closed', 'room.closed.title');

  const partner = await open();
  await partner.showWaitAndFailure('Join', linkTo(taken), routes.previewInvite);
  await partner.show('Join', 'room.join.title', { whole: true });
  await (await stack.guest(locale)).join(taken.inviteToken, { name: LINES[locale].partner });
  await partner.page.reload();
  await partner.show('Room full', 'room.refusals.full.title');
  await partner.page.goto(linkTo(cancelled));
  await partner.show('Invite cancelled', 'room.refusals.closed.title');
  stack.clock.advance(THREE_DAYS);
  await partner.page.goto(linkTo(unused));
  await partner.show('Invite expired', 'room.refusals.expired.title');
};
