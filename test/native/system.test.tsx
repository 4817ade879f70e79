import { routes } from '@dalmasil/contract';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard, Linking, Share, StatusBar } from 'react-native';
import {
  comeToForeground,
  field,
  fill,
  find,
  gone,
  goToBackground,
  launch,
  member,
  onAndroid,
  openLink,
  pressBack,
  REPLY,
  see,
  setAirplaneMode,
  setLanguage,
  system,
  tap,
  tapTab,
} from './phone';

async function launchInChat() {
  const person = await member(5);
  const { id } = await person.consult();
  system.launchUrl = `dalmasil://chat/${id}`;
  await launch(person);
  await see(REPLY);
  return { person, id };
}

async function launchInRoom() {
  const [inviter, partner] = [await outside.member(5), await outside.member()];
  const room = await inviter.createRoom();
  await partner.join(room.inviteToken);
  system.launchUrl = `dalmasil://chat/${room.id}`;
  await launch(inviter);
  await see(REPLY);
  return inviter;
}

describe('the camera and the gallery', () => {
  async function openFaceReading() {
    await launch(await member(2));
    await tap('Face reading');
    await tap(/^Face reading with/);
    await tap(/send my face photo/, 'checkbox');
  }

  test('a refused permission is explained, with a way to the system settings', async () => {
    system.photoAccess = false;
    await openFaceReading();
    await tap('Gallery');
    await see('Photo access is off');
    await tap('Cancel');
    await tap('Camera');
    await see('Camera access is off');
    await tap('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a photo that the app was killed on is dropped at the next start', async () => {
    system.files.set('file:///cache/ImagePicker/selfie.jpg', await outside.jpegOf('yeonu'));
    await launch();
    await see('Try Saju');
    expect([...system.files.keys()]).toEqual([]);
  });

  test('two faces stay on the phone; one is uploaded as a file part, and no copy is left', async () => {
    await openFaceReading();
    system.photo = await outside.jpegOf('yeonu', 'dojin');
    await tap('Gallery');
    await see('Show one face clearly');

    system.photo = await outside.jpegOf('yeonu');
    await tap('Camera');
    await tap(/^Read my face/);
    await see(REPLY);
    expect(system.uploads).toMatchObject([
      [
        { fieldName: 'id', string: expect.any(String) },
        { fieldName: 'tellerId', string: expect.any(String) },
        { fieldName: 'photo', uri: expect.stringContaining('/ImageManipulator/'), type: 'image/jpeg' },
      ],
    ]);
    await waitFor(() => expect([...system.files.keys()]).toEqual([]));
  });
});

describe('links', () => {
  test('an invite starts a fresh install, and seats its reader as a guest', async () => {
    system.launchUrl = (await (await outside.member(2)).createRoom()).inviteUrl;
    await launch();
    await see('달님 wants to see how you two match');
    await tap(/14 or older/, 'checkbox');
    await tap('Continue as a guest');
    await fill('Name', '별님');
    await fill('Date of birth', '19881126');
    await tap('Unknown', 'checkbox');
    await tap('Male', 'radio');
    await tap('Next');
    await see('달님 · 별님');
    await see(REPLY);
  });

  test('an invite opens over a running chat and its sheet, and the room is live', async () => {
    const inviter = await outside.member(2);
    const room = await inviter.createRoom({ name: '해님' });
    await launchInChat();
    await tap('Report');
    await see('What’s the problem?');
    await openLink(`${room.inviteUrl}?utm_source=messenger`);
    await tap('Join the room');
    await see('해님 · 달님');
    const greeting = '와 줘서 고마워요! '.repeat(20).trim();
    await inviter.ask(room.id, greeting, { aside: true });
    await see(greeting);
  });

  test('a link that comes while the app is still starting is not lost', async () => {
    const { inviteUrl } = await (await outside.member(2)).createRoom();
    await launch();
    expect(screen.toJSON()).toBeNull();
    await openLink(inviteUrl);
    await see('달님 wants to see how you two match');
  });

  test('a new room opens the share sheet with its link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
    await launch(await member(2));
    await tap('Compatibility');
    await tap(/Together/, 'radio');
    await tap('Create an invite link');
    await tap(/^Open a room with/);
    await see('Waiting for your partner');
    expect(share.mock.calls).toEqual([
      [{ message: expect.stringContaining('https://dalmasil.example/join/') }],
    ]);
  });

  test('the widget’s link leads from any screen to today’s fortune', async () => {
    await launchInChat();
    await openLink('dalmasil://today');
    await see('Today’s advice');
    await waitFor(() => expect(system.openStreams.size).toBe(0));
  });
});

describe('leaving and coming back', () => {
  test('the stream closes in the background, and what was missed shows on return', async () => {
    const { person, id } = await launchInChat();
    await waitFor(() => expect(system.openStreams.size).toBe(1));
    await fill('Your question', 'Half a thought');

    await goToBackground();
    await waitFor(() => expect(system.openStreams.size).toBe(0));
    await person.ask(id, 'Asked on the tablet');
    await comeToForeground();

    await see('Asked on the tablet');
    await find('4 rights');
    await waitFor(() => expect(system.openStreams.size).toBe(1));
    expect(await field('Your question')).toHaveDisplayValue('Half a thought');
  });

  test('a stream that is cut before its first read gives way to polling', async () => {
    system.cutNextStream = true;
    const { person, id } = await launchInChat();
    await waitFor(() => expect(system.cutNextStream).toBe(false));
    await person.ask(id, 'Asked on the tablet');
    await see('Asked on the tablet');
  });

  test('airplane mode shows the banner and keeps the fortune and the history readable', async () => {
    await launchInChat();
    await tap('Back');
    await find(/out of 100/, 'img');
    await setAirplaneMode(true);
    await see(/You’re offline/);
    await tapTab('Fortune');
    await see('Today’s advice');
    await tapTab('History');
    await tap(/’s Saju/);
    await see(REPLY);
    await setAirplaneMode(false);
    await gone(/You’re offline/);
  });

  test('the status bar is light over the night sky, and dark once the banner is under it', async () => {
    const barStyle = () => screen.UNSAFE_getAllByType(StatusBar).at(-1)!.props.barStyle;
    await launch();
    await see('Try Saju');
    expect(barStyle()).toBe('light-content');
    await setAirplaneMode(true);
    await see(/You’re offline/);
    expect(barStyle()).toBe('dark-content');
  });
});

describe('sheets, dialogs and the keyboard', () => {
  test('the sign-in prompt shows even when a sheet was open as the account went', async () => {
    const inviter = await launchInRoom();
    await tap('Room menu');
    await see('Delete room');
    await goToBackground();
    await inviter.call(routes.deleteMe);
    await comeToForeground();
    await see('Please sign in again');
  });

  test('a sheet puts the keyboard away, which would cover it', async () => {
    await launchInRoom();
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    const isVisible = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    await tap('Room menu');
    await see('Delete room');
    isVisible.mockRestore();
    expect(dismiss).toHaveBeenCalled();
  });

  /** A field that gives back anything but what the keyboard wrote ends the syllable being composed. */
  async function compose(label: string) {
    for (const text of ['ㄷ', '다', '달', '달 ', '달 ㄴ', '달 ㄴㆍ', '달 니', '달 님']) {
      fireEvent.changeText(await field(label), text);
      expect((await field(label)).props.value).toBe(text);
    }
  }

  test('no field rewrites Hangul while it is being composed', async () => {
    await launchInChat();
    await compose('Your question');
    await openLink('dalmasil://history');
    await tap('Search history');
    await compose('Search');
    await openLink('dalmasil://tarot/with/love');
    await see('What will you ask the cards?');
    await compose('Your question');
    await openLink('dalmasil://birth');
    await compose('Name');
  });
});

onAndroid('Android', () => {
  test('back closes a sheet, then a dialog, then goes Home, then leaves', async () => {
    await launch(await member());
    await tapTab('Fortune');
    await tap(/someone else’s fortune/);
    await see('Whose fortune?');
    await pressBack();
    await gone('Whose fortune?');

    await tapTab('Settings');
    await tap('Delete my data');
    await see('Delete all your data?');
    await pressBack();
    await gone('Delete all your data?');

    expect(await pressBack()).toBe('stayed');
    await see('Ask three cards');
    expect(await pressBack()).toBe('left the app');
  });

  test('back asks before it drops an unsaved form', async () => {
    await launch(await member());
    await tapTab('Settings');
    await tap('Profiles');
    await tap('Add a profile');
    await fill('Name', '엄마');
    await pressBack();
    await see('Leave without saving?');
    await pressBack();
    expect(await field('Name')).toHaveDisplayValue('엄마');
    await pressBack();
    await tap('Leave');
    await find('Add a profile');
  });

  test('back goes one step in sign-in, as the arrow does', async () => {
    await launch();
    await tap(/14 or older/, 'checkbox');
    await tap('Sign in');
    await fill('E-mail', 'mistyped@example.com');
    await tap('Send me a code');
    await see('Check your mail');
    await pressBack();
    expect(await field('E-mail')).toHaveDisplayValue('mistyped@example.com');
    await pressBack();
    await see('Try Saju');
  });

  test('back goes from the tarot deck to its question', async () => {
    system.launchUrl = 'dalmasil://tarot/with/love';
    await launch(await member(2));
    await tap('Should I text first?');
    await tap('Shuffle the cards');
    await see('Pick one for me');
    await pressBack();
    expect(await field('Your question')).toHaveDisplayValue('Should I text first?');
  });

  test('back closes History’s search before it leaves the tab', async () => {
    await launch(await member());
    await tapTab('History');
    await tap('Search history');
    await pressBack();
    await find('Search history');
  });

  test('the app follows a change of language, for which Android does not restart it', async () => {
    await launch();
    await see('Dalmasil');
    await setLanguage('ko');
    await see('달마실');
  });

  test('a recreated activity goes on with the same stores, and opens no link twice', async () => {
    system.launchUrl = 'dalmasil://widget';
    const { recreateActivity } = await launch(await member());
    await see('How to add it');
    recreateActivity();
    await see('Ask three cards');
    await openLink('dalmasil://widget');
    await see('How to add it');
    recreateActivity();
    await see('Ask three cards');
    expect(NetInfo.addEventListener).toHaveBeenCalledTimes(1);
  });
});
