import { LIMITS, routes } from '@dalmasil/contract';
import { LINES, regular } from '../cast';
import type { Device } from '../device';
import type { Tour } from '../tour';

async function send(app: Device, text: string) {
  await app.type('chat.input.label', text);
  await app.tap('chat.input.send');
}

export const chat: Tour = async ({ stack, locale, open }) => {
  const { question, distress } = LINES[locale];
  const me = await regular(stack, locale, { rights: 10 });
  const { id } = await me.consult({ type: 'sajuDeep', topic: 'career', tellerId: 'action' });
  await me.person.ask(id, question);
  const app = await open(me.person, `/chat/${id}`);
  await app.show('Chat', app.find('button', 'chat.report.action'));
  await app.showOverlay('Report', 'chat.report.action');
  await app.showOffline('Chat');
  await app.type('chat.input.label', `${question} `.repeat(24));
  await app.show('Question too long', 'chat.input.tooLong');

  const reply = stack.model.hold();
  await send(app, question);
  await app.show('Teller typing', 'chat.typing');
  await reply.cut();
  await app.show('Answer failed', 'common.retry');
  await send(app, distress);
  await app.show('Care reply', 'chat.care.from');
};

export const chatTrouble: Tour = async ({ stack, locale, open }) => {
  const { me, question } = LINES[locale];
  const guest = await stack.guest(locale);
  const { id } = await guest.consult({ profileIds: [(await guest.addProfile({ name: me })).id] });
  for (let asked = 0; asked < LIMITS.guestQuestions; asked++) await guest.ask(id, question);

  const app = await open(guest);
  await app.showWaitAndFailure('Chat', `/chat/${id}`, routes.getSession);
  await send(app, question);
  await app.show('Sign-up prompt', 'errors.prompts.signUp.title');
  await app.dismiss();
  await app.page.route('**/messages', (request) => request.abort());
  await app.tap('chat.input.send');
  await app.show('No answer from the server', 'chat.unanswered.title');
  await guest.call(routes.deleteSession, { params: { id } });
  await app.show('Chat deleted', 'chat.states.gone.title');
};

export const room: Tour = async ({ stack, locale, open }) => {
  const lines = LINES[locale];
  const me = await regular(stack, locale);
  const { id, inviteToken } = await me.invite();
  const partner = await stack.guest(locale);
  await partner.join(inviteToken, { name: lines.partner });
  await partner.settled(id);
  await partner.ask(id, lines.roomQuestion);
  await me.person.ask(id, lines.aside, { aside: true });

  const theirs = await open(partner, `/chat/${id}`);
  const mine = await open(me.person, `/chat/${id}`);
  await mine.show('Room', 'chat.room.together');
  await mine.tap('chat.room.menu');
  await mine.show("Inviter's menu", 'chat.room.limit.title');
  await mine.showOverlay('Delete the room', 'chat.room.delete.action', 'chat.room.delete.title');

  await me.person.call(routes.updateRoom, { params: { id }, body: { partnerQuestionLimit: 1 } });
  await theirs.show('Partner at the limit', 'chat.room.notices.partnerAtLimit');
  await theirs.tap('chat.room.aside', 'radio');
  await theirs.showOffline('Between us');
  await theirs.tap('chat.room.menu');
  await theirs.show("Partner's menu", 'chat.room.leave.action');
  await theirs.showOverlay('Leave the room', 'chat.room.leave.action', 'chat.room.leave.title');
};
