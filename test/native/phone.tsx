import { format } from 'node:util';
import NetInfo from '@react-native-community/netinfo';
import { act, configure, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { runInAction } from 'mobx';
import { AppState, BackHandler, DeviceEventEmitter, Linking, Platform } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { App } from '../../app/App';
import { createDeviceServices } from '../../app/src/services/deviceServices';
import type { Person } from '../support/client';
import { screenFaults } from './screenFaults';
import { forgetModals } from './system/Modal';
import { resetSystem, system } from './system/state';

export { system };

export const REPLY = outside.reply;

export const onAndroid = Platform.OS === 'android' ? describe : () => {};

declare const stopTimers: (leastDelay: number) => void;

type Name = string | RegExp;

configure({ asyncUtilTimeout: 60_000 });

const listen = (event: string, listener: (value: never) => void) =>
  DeviceEventEmitter.addListener(`system:${event}`, listener);
const emit = (event: string, value?: unknown) =>
  act(async () => DeviceEventEmitter.emit(`system:${event}`, value));

let complaints: string[];

beforeEach(() => {
  forgetModals();
  // Answers come over real sockets, at moments that no act() can wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  complaints = [];
  for (const level of ['error', 'warn'] as const)
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(format(...words)));
  jest.mocked(AppState.addEventListener).mockImplementation(listen);
  jest.mocked(Linking.addEventListener).mockImplementation(listen);
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => listen('network', listener).remove);
});

afterEach(async () => {
  await goToBackground();
  for (const event of ['change', 'network']) DeviceEventEmitter.removeAllListeners(`system:${event}`);
  // The app's own polls and delayed deletions must not act on the next test's phone.
  stopTimers(1_000);
  resetSystem();
  jest.clearAllMocks();
  expect(complaints).toEqual([]);
});

/** An account with a profile. */
export async function member(rights = 0) {
  const person = await outside.member(rights);
  await person.addProfile();
  return person;
}

/** Starts the app as its entry point does: freshly installed, or signed in as somebody. */
export async function launch(as?: Person) {
  const services = createDeviceServices(outside.url);
  if (as) {
    const { user, ...credentials } = as.tokens;
    await services.vault.write('user', user);
    await services.vault.write('credentials', credentials);
    await services.vault.write('preferences', { language: null, theme: 'system', consented: true });
  }
  const mount = () => render(<App services={services} />);
  mount();
  return {
    /** Android mounts the root again, in the same JavaScript runtime, when it recreates the activity. */
    recreateActivity() {
      screen.unmount();
      mount();
    },
  };
}

const topModal = () => screen.UNSAFE_root.findAllByType('Modal').at(-1);

/** A sheet or a dialog covers the screen under it. */
const inFront = () => within(topModal() ?? screen.UNSAFE_root);

/** On Android the app puts invisible joiners between Hangul syllables. */
const AS_SEEN = { normalizer: (text: string) => text.replaceAll('\u2060', '') };

export async function see(text: Name) {
  await screen.findAllByText(text, AS_SEEN);
  expect(screenFaults()).toEqual([]);
}

export const gone = (text: Name) =>
  waitFor(() => expect(screen.queryAllByText(text, AS_SEEN).length).toBe(0));

const control = (name: Name, role = 'button') => inFront().getByRole(role, { name, disabled: false });

function input(label: string) {
  const found = inFront()
    .getAllByLabelText(label)
    .find(({ type }) => type === 'TextInput');
  if (!found) throw new Error(`No field is labelled "${label}"`);
  return found;
}

/** Acts in the same turn as it finds its target, which an answer from the server could otherwise replace. */
async function actOn(get: () => ReactTestInstance, action: (target: ReactTestInstance) => void) {
  await waitFor(() => action(get()));
  expect(screenFaults()).toEqual([]);
}

const press = (target: ReactTestInstance) => fireEvent.press(target, { nativeEvent: {} });

export const find = (name: Name, role?: string) => waitFor(() => control(name, role));

export const tap = (name: Name, role?: string) => actOn(() => control(name, role), press);

export function tapTab(name: string) {
  const bar = () => within(screen.UNSAFE_root.findByProps({ role: 'tablist' }));
  return actOn(() => bar().getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name }), press);
}

export const field = (label: string) => waitFor(() => input(label));

export const fill = (label: string, text: string) =>
  actOn(
    () => input(label),
    (target) => {
      fireEvent(target, 'focus');
      fireEvent.changeText(target, text);
      fireEvent(target, 'blur');
    },
  );

export function openLink(url: string) {
  system.launchUrl = url;
  return emit('url', { url });
}

export const goToBackground = () => emit('change', 'background');
export const comeToForeground = () => emit('change', 'active');

export function setAirplaneMode(on: boolean) {
  system.airplaneMode = on;
  return emit('network');
}

export const setLanguage = (language: string) =>
  act(async () => runInAction(() => system.language.set(language)));

/** Android's back button, which a modal takes before the activity. Tells whether it left the app. */
export async function pressBack() {
  const exit = jest.spyOn(BackHandler, 'exitApp').mockClear();
  const modal = topModal();
  if (modal) fireEvent(modal, 'requestClose');
  else await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  return exit.mock.calls.length > 0 ? 'left the app' : 'stayed';
}
