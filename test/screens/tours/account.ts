import { routes } from '@dalmasil/contract';
import { STAR } from '../../support/client';
import { LINES, regular } from '../cast';
import type { Tour } from '../tour';

export const onboarding: Tour = async ({ locale, open }) => {
  const app = await open(undefined, '/');
  await app.show('Onboarding', 'onboarding.trySaju');
  await app.tap('onboarding.trySaju');
  await app.show('Consent missing', 'onboarding.consent.missing');
  await app.showOverlay('Consent details', 'onboarding.consent.details');
  await app.tap('onboarding.consent.agree', 'checkbox');
  await app.showOffline('Onboarding');

  await app.tap('onboarding.trySaju');
  await app.show('Birth, empty', 'profile.selfTitle');
  await app.tap('common.next');
  await app.show('Birth, refused', 'profile.errors.nameMissing');
  await app.type('profile.name', LINES[locale].me);
  await app.tap('profile.genders.female', 'radio');
  await app.type('profile.birthDate', '19900515');
  await app.type('profile.birthTime', '1430');
  await app.showOverlay('Date picker', 'profile.pickDate');
  await app.show('Birth', 'profile.hints.dateRead');
  await app.showOverlay('Leave unsaved', 'common.back');
  await app.tap('profile.options.title');
  await app.text('profile.options.dayBoundaryHint').scrollIntoViewIfNeeded();
  await app.show('Time options', 'profile.options.dayBoundaryHint');
  await app.showOverlay('Birthplace', 'profile.options.place');

  await app.tap('common.next');
  await app.tap('tellers.love.name', 'radio');
  await app.show('Teller picker', 'tellers.picker.title');
};

export const signIn: Tour = async ({ stack, locale, open }) => {
  const app = await open(await stack.guest(locale), '/sign-in');
  await app.show('Sign-in', 'signIn.title');
  await app.showOffline('Sign-in');
  await app.tap('signIn.invite.title');
  await app.tap('signIn.sendCode');
  await app.show('Address refused', 'signIn.badEmail');

  await app.type('signIn.email', 'moon@example.com');
  stack.mailbox.setDown(true);
  await app.tap('signIn.sendCode');
  await app.show('Mail failed', 'errors.codes.unavailable');
  stack.mailbox.setDown(false);
  await app.tap('signIn.sendCode');
  await app.show('Code', 'signIn.codeTitle');
  const code = await stack.mailbox.codeFor('moon@example.com');
  await app.type('signIn.code', code === '123456' ? '654321' : '123456');
  await app.show('Code refused', 'errors.codes.wrong_code');

  const gone = await stack.member({ locale });
  await gone.call(routes.deleteMe);
  await (await open(gone, '/')).show('Signed out elsewhere', 'errors.prompts.expired.title');
};

export const profiles: Tour = async ({ stack, locale, open }) => {
  const member = await stack.member({ locale });
  const app = await open(member);
  await app.showWaitAndFailure('Profiles', '/settings/profiles', routes.listProfiles);
  await app.show('Profiles, empty', 'profile.list.emptyTitle');

  const { me, longName } = LINES[locale];
  await member.addProfile({ name: me });
  await member.addProfile({ ...STAR, name: longName, isSelf: false, calendar: 'lunar', birthTime: null });
  await app.page.reload();
  await app.show('Profiles', new RegExp(longName));
  await app.showOffline('Profiles');
  await app.tap(new RegExp(longName));
  await app.show('Edit profile', 'profile.editTitle', { whole: true });
  await app.showOverlay('Delete profile', 'profile.remove.action');
};

export const settings: Tour = async ({ stack, locale, open }) => {
  const guest = await open(await stack.guest(locale), '/settings');
  await guest.show('Settings, guest', 'settings.guest.title');

  const app = await open((await regular(stack, locale)).person, '/settings');
  await app.show('Settings', 'settings.profiles', { whole: true });
  await app.showOverlay('Sign out', 'settings.signOut.action');
  await app.showOverlay('Delete my data', 'settings.deletion.action');
  await app.showOffline('Settings');
  for (const page of ['disclaimer', 'privacy', 'licenses']) {
    await app.tap(`legal.titles.${page}`);
    await app.show(`Legal, ${page}`, app.find('heading', `legal.titles.${page}`));
    await app.tap('common.back');
  }
  await app.page.goto('/widget');
  await app.show('Widget guide', 'widget.guide.heading', { whole: true });
};
