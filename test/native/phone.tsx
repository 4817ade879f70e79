import { format } from 'node:util';
import NetInfo from '@react-native-community/netinfo';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import { runInAction } from 'mobx';
import { AppState, BackHandler, DeviceEventEmitter, Linking, Platform } from 'react-native';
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
  jest.mocked(Linking.getInitialURL).mockImplementation(async () => system.launchUrl);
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
  const [found] = await screen.findAllByText(text, AS_SEEN);
  expect(screenFaults()).toEqual([]);
  return found;
}

export const gone = (text: Name) =>
  waitFor(() => expect(screen.queryAllByText(text, AS_SEEN).length).toBe(0));

export const find = (name: Name, role = 'button') =>
  waitFor(() => inFront().getByRole(role, { name, disabled: false }));

export async function tap(name: Name, role?: string) {
  const target = await find(name, role);
  expect(screenFaults()).toEqual([]);
  await userEvent.press(target);
}

export async function tapTab(name: string) {
  const bar = await waitFor(() => screen.UNSAFE_root.findByProps({ role: 'tablist' }));
  await userEvent.press(await within(bar).findByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name }));
}

export const field = (label: string) =>
  waitFor(() => {
    const input = inFront()
      .getAllByLabelText(label)
      .find(({ type }) => type === 'TextInput');
    if (!input) throw new Error(`No field is labelled "${label}"`);
    return input;
  });

export const fill = async (label: string, text: string) => userEvent.paste(await field(label), text);

export const openLink = (url: string) => emit('url', { url });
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
