import { routes } from '@dalmasil/contract';
import { STAR } from '../../support/client';
import { LINES, regular } from '../cast';
import type { Tour } from '../tour';

export const home: Tour = async ({ stack, locale, open }) => {
  const guest = await open(await stack.guest(locale), '/');
  await guest.show('Home, new guest', 'fortune.noProfile.title', { whole: true });

  const me = await regular(stack, locale, { rights: 7 });
  await me.consult();
  await me.person.addProfile({ ...STAR, name: LINES[locale].partner, isSelf: false });
  const app = await open(me.person);
  await app.configure({ ads: false });
  await app.showWaitAndFailure('Home', '/', routes.getFortune);
  await app.text('home.resume').waitFor();
  await app.show('Home', app.find('img', 'common.score'), { whole: true });
  await app.showOffline('Home');
  await app.showOverlay('Whose Saju', /^(사주 타고난|Saju Your)/);
  await app.tap(/\+1/);
  await app.show('Checked in', 'rights.checkIn.shortDone');

  await app.page.route(/FaceScreen/, (script) => script.abort());
  await app.page.goto('/face-reading/with/daily');
  await app.show('Crashed screen', 'errors.crash.title');
};

export const fortune: Tour = async ({ stack, locale, open }) => {
  const guest = await open(await stack.guest(locale), '/today');
  await guest.show('Fortune, no profile', 'fortune.noProfile.title');

  const app = await open((await regular(stack, locale)).person);
  await app.showWaitAndFailure('Fortune', '/today', routes.getFortune);
  await app.show('Today', 'fortune.reasons', { whole: true });
  await app.showOverlay('Fortune card', 'share.open', app.find('img', 'share.preview'));
  await app.showOverlay('Whose fortune', 'fortune.changeProfile');
  await app.tap('fortune.views.month', 'radio');
  await app.show('Month', 'fortune.calendar.best', { whole: true });
  await app.tap('fortune.views.date', 'radio');
  await app.show('Date, empty', 'fortune.date.emptyTitle');
  await app.showOverlay('Date picker', 'fortune.date.pick');
  await app.setOffline(true);
  await app.tap('fortune.date.tomorrow');
  await app.show('Date, offline', 'fortune.notSaved.title');
};

export const history: Tour = async ({ stack, locale, open }) => {
  const me = await regular(stack, locale);
  const app = await open(me.person);
  await app.showWaitAndFailure('History', '/history', routes.listSessions);
  await app.show('History, empty', 'history.empty.title');

  await me.invite();
  await me.consult({ tellerId: 'bigPicture' });
  await me.tarot();
  await me.match();
  await me.consult({ type: 'sajuDeep', topic: 'career', tellerId: 'action' });
  await app.page.reload();
  await app.show('History', 'history.groups.today');
  await app.showOffline('History');
  await app.showOverlay('Teller filter', 'history.filters.tellerNow');
  await app.tap('history.edit');
  await app.show('History, editing', 'history.done');
  await app.showOverlay('Delete a room', 'history.deleteRow');
  await app.tap('history.search.open');
  await app.page.getByRole('textbox').or(app.page.getByRole('searchbox')).fill('zzz');
  await app.show('History, no match', 'history.noMatch.title');
};
