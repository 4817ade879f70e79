import { act, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { RecordingPush } from '../fakes/push';
import {
  comeToForeground,
  find,
  gone,
  goToBackground,
  launch,
  member,
  see,
  system,
  tap,
  tapTab,
} from './phone';

let mockPush: RecordingPush;
jest.mock('../../app/src/services/phoneOnly', () => ({ loadPush: () => mockPush, loadWidget: () => null }));
beforeEach(() => void (mockPush = new RecordingPush()));

test('a refusal leads to the system settings, and once allowed the user picks a time', async () => {
  mockPush.allowed = false;
  await launch(await member());
  await tapTab('Settings');
  await tap(/^Morning notification/, 'switch');
  await tap('Open phone settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  await goToBackground();
  mockPush.allowed = true;
  await comeToForeground();
  await tap(/^Notification time/);
  await tap('12 o’clock', 'radio');
  await tap('35 minutes', 'radio');
  await find('Notify me daily at 12:35 AM');
  await tap('PM', 'radio');
  await tap('Notify me daily at 12:35 PM');
  await waitFor(() => expect(mockPush.scheduled?.localTime).toBe('12:35'));
});

test('a tap that launches the app opens Fortune', async () => {
  mockPush.tap();
  await launch(await member());
  await see('Today’s advice');
});

test('a tap while the app runs leaves the open screen for Fortune', async () => {
  system.launchUrl = 'dalmasil://widget';
  await launch(await member());
  await see('How to add it');
  await act(async () => mockPush.tap());
  await see('Today’s advice');
  await gone('How to add it');
});
