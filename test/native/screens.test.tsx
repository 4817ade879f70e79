import { fireEvent, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Appearance, Share } from 'react-native';
import { ko } from '../../app/src/locales/ko';
import {
  field,
  fill,
  find,
  gone,
  launch,
  member,
  openLink,
  REPLY,
  see,
  setLanguage,
  system,
  tap,
  tapTab,
} from './phone';

test('a guest goes from onboarding to a chart, asks three questions, and signs up for the fourth', async () => {
  await launch();
  await tap(/14 or older/, 'checkbox');
  await tap('Try Saju');
  await fill('Name', 'Moon');
  await fill('Date of birth', '19900515');
  await fill('Time of birth', '1430');
  await tap('Female', 'radio');
  await tap('Next');
  await tap(/^Yeonu/, 'radio');
  await tap(/^Saju with Yeonu/);
  await see('Moon’s Saju');
  await see(/Metal Dragon day/);
  await see(REPLY);

  await tap('Ask Yeonu more');
  for (const left of ['2 free questions left', '1 free question left', 'Sign up to keep asking']) {
    await fill('Your question', 'How is my year?');
    await tap('Send');
    await see(left);
  }
  await fill('Your question', 'And the next?');
  await tap('Send');
  await see('Sign up to keep going');
  await tap('Sign up');
  await fill('E-mail', 'moon@example.com');
  await tap('Send me a code');
  await see('Check your mail');
  await fill('Sign-in code', await outside.codeFor('moon@example.com'));

  await see('1 right per question');
  expect(await field('Your question')).toHaveDisplayValue('And the next?');
});

test('a member signs in, and signing out leaves nothing of theirs on the phone', async () => {
  const email = (await member(5)).tokens.user.authId!;
  await launch();
  await tap(/14 or older/, 'checkbox');
  await tap('Sign in');
  await fill('E-mail', email);
  await tap('Send me a code');
  await see('Check your mail');
  await fill('Sign-in code', await outside.codeFor(email));
  await find('5 rights');

  await tapTab('Settings');
  await tap('Sign out');
  await see('Sign out?');
  await tap('Sign out');
  await see('Try Saju');
  await waitFor(() => {
    expect([...system.keychain.keys()]).toEqual(['dalmasil.preferences']);
    expect(system.database!.all('SELECT id FROM entries')).toEqual([{ id: 'stamp' }]);
  });
});

test('Home checks in, and the store shows the right and shares the invite code', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const person = await member(0);
  await launch(person);
  await find(/out of 100/, 'img');
  await tap(/\+1/);
  await tap('1 right');
  await see('Rights store');
  await tap('Share your invite code');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(person.tokens.user.inviteCode) });
  await tap('Activity');
  await see('Checked in');
});

test('Fortune shows today, the month and a date from the calendar', async () => {
  await launch(await member());
  await tapTab('Fortune');
  await see('Today’s advice');
  await tap('This month', 'radio');
  await see('Advice for the month');
  await tap('Pick a date', 'radio');
  await fill('Date', '20250314');
  await see(/Fri, Mar 14, 2025/);
  await tap('Choose from a calendar');
  await tap(/March 20, 2025/);
  await see(/Thu, Mar 20, 2025/);
});

test('History resumes a conversation, and a screen reader can delete it without a swipe', async () => {
  const person = await member();
  await person.consult();
  await launch(person);
  await tapTab('History');
  await tap(/’s Saju/);
  await see(REPLY);
  await tap('Back');
  fireEvent(await find(/’s Saju/), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await see('No conversations yet');
});

test('Settings turns the app and the system parts dark, and the words Korean', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launch(await member());
  await tapTab('Settings');
  await tap('Dark', 'radio');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  await tap('한국어', 'radio');
  await see('이용권 상점');
});

test('tarot draws three cards, each with a tap of the haptic engine, and reads them', async () => {
  await launch(await member(2));
  await tap('Tarot');
  await tap(/^Tarot with/);
  await fill('Your question', '이직을 해야 할까요?');
  await tap('Shuffle the cards');
  for (const [drawn, number] of [38, 40, 42].entries()) {
    await tap(`Draw card ${number} of 78`);
    await waitFor(() => expect(impactAsync).toHaveBeenCalledTimes(drawn + 1));
  }
  await tap(/^Read my cards/);
  await see('What each card means');
  await see('이직을 해야 할까요?');
  await see(REPLY);
});

test('a compatibility result shows its score and its reading', async () => {
  const person = await member(2);
  const couple = [
    await person.addProfile(),
    await person.addProfile({ name: '별님', birthDate: '1988-11-26', isSelf: false }),
  ];
  const { id } = await person.consult({ type: 'compatSolo', profileIds: couple.map(({ id }) => id) });
  system.launchUrl = `dalmasil://compatibility/${id}`;
  await launch(person);
  await find(/out of 100/, 'img');
  await see(REPLY);
});

test('a failed answer gives the right back and can be tried again', async () => {
  const person = await member(5);
  system.launchUrl = `dalmasil://chat/${(await person.consult()).id}`;
  await launch(person);
  outside.failNextReply();
  await fill('Your question', '올해 운은 어때요?');
  await tap('Send');
  await see('Your right was refunded.');
  expect(await person.rights()).toBe(5);
  await tap('Try again');
  await gone('Your right was refunded.');
  await find('4 rights');
  await see('올해 운은 어때요?');
});

test('a question with no rights opens the store', async () => {
  const person = await member(0);
  system.launchUrl = `dalmasil://chat/${(await person.consult()).id}`;
  await launch(person);
  await fill('Your question', 'How is my year?');
  await tap('Send');
  await see('Get one more for your next question');
});

test('the chart, its share card and the remaining screens draw in Korean', async () => {
  const person = await member(5);
  system.launchUrl = `dalmasil://saju/${(await person.consult()).id}`;
  await setLanguage('ko');
  await launch(person);
  await see(ko.saju.time.title);
  await tap(ko.share.open);
  await see(ko.share.title);

  for (const [path, words] of [
    ['store', ko.rights.promise],
    ['compatibility', ko.compatibility.alone.title],
    ['face-reading/with/daily', ko.face.terms.title],
    ['legal/licenses', ko.legal.notices],
    ['join/', ko.room.refusals.malformed.title],
  ]) {
    await openLink(`dalmasil://${path}`);
    await see(words);
  }
});
