import { tellerIdSchema } from '@dalmasil/contract';
import type { LinkingOptions } from '@react-navigation/native';
import { addEventListener, clearInitialURL, createURL, getLinkingURL } from 'expo-linking';
import { intentFromLink, intentToLink } from './intent';
import type { StackParams } from './types';

const withIntent = { parse: { intent: intentFromLink }, stringify: { intent: intentToLink } };
const withTeller = { parse: { tellerId: (text: string) => tellerIdSchema.catch('daily').parse(text) } };

/** Forgets each link once the navigator has it, or a recreated activity would open it again. */
function subscribe(open: (url: string) => void): () => void {
  clearInitialURL();
  const subscription = addEventListener('url', ({ url }) => {
    clearInitialURL();
    open(url);
  });
  return () => subscription.remove();
}

/** The web build shares its origin with the API, so no path here may be one of the API's. */
export const linking: LinkingOptions<StackParams> = {
  // The system hands the app only the https links of the domain in its config.
  prefixes: [createURL('/'), 'dalmasil://', 'https://*'],
  // React Native's own misses a link that comes after the launch and before the navigator has mounted.
  getInitialURL: getLinkingURL,
  subscribe,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Fortune: 'today', History: 'history', Settings: 'settings' } },
      SignIn: 'sign-in',
      Join: 'join/:token?',
      Legal: 'legal/:page',
      ProfileSetup: { path: 'birth', ...withIntent },
      TellerPicker: { path: 'tellers', ...withIntent },
      SajuResult: 'saju/:sessionId',
      Chat: 'chat/:sessionId',
      CompatibilitySetup: 'compatibility',
      CompatibilityResult: 'compatibility/:sessionId',
      RoomWaiting: 'waiting/:sessionId',
      Tarot: { path: 'tarot/with/:tellerId', ...withTeller },
      TarotResult: 'tarot/:sessionId',
      Face: { path: 'face-reading/with/:tellerId', ...withTeller },
      FaceResult: 'face-reading/:sessionId',
      RightsStore: { path: 'store', parse: { cost: Number } },
      Ledger: 'store/activity',
      Profiles: 'settings/profiles',
      WidgetGuide: 'widget',
    },
  },
};
