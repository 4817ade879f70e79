import { routes } from '@dalmasil/contract';
import { regular } from '../cast';
import type { Tour } from '../tour';

export const store: Tour = async ({ stack, locale, open }) => {
  const guest = await open(await stack.guest(locale), '/store');
  await guest.show('Store, guest', 'rights.invite.title');

  const me = await regular(stack, locale, { rights: 0 });
  const app = await open(me.person);
  await app.showWaitAndFailure('Activity', '/store/activity', routes.listLedger);
  await app.show('Activity, empty', 'rights.ledger.empty.title');

  await stack.grant(me.person, 4);
  await me.tarot();
  await app.page.goto('/store?item=sajuDeep&topic=wealth&cost=3');
  await app.show('Store', app.find('button', 'rights.packs.buy'), { whole: true });
  await app.showOffline('Store');
  await app.tap('rights.checkIn.action');
  await app.show('Store, enough', 'rights.enough');
  await app.page.goto('/store/activity');
  await app.show('Activity', 'rights.ledger.reasons.purchase');
};
