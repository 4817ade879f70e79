import type { COSTS, TellerId } from '@dalmasil/contract';
import type { Topic } from '@dalmasil/saju/types';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Intent } from './intent';

/** What rights are wanted for. */
export interface Purpose {
  item: keyof typeof COSTS;
  topic?: Topic;
}

export type TabParams = {
  Home: undefined;
  /** With no params, today's fortune of the main profile. `month` is any date in that month. */
  Fortune:
    { view?: 'today' | 'month' | 'date'; month?: string; date?: string; profileId?: string } | undefined;
  History: undefined;
  Settings: undefined;
};

type SessionParams = { sessionId: string };

export type StackParams = {
  /** Always the bottom of the stack. It shows Onboarding while nobody is signed in. */
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SignIn: { inviteCode?: string } | undefined;
  Join: { token?: string } | undefined;
  Legal: { page: 'disclaimer' | 'privacy' | 'licenses' };
  /** With `intent`, a step of a flow. With `profileId`, edits that profile. With neither, adds one. */
  ProfileSetup: { intent?: Intent; profileId?: string } | undefined;
  TellerPicker: { intent: Intent };
  SajuResult: SessionParams;
  Chat: SessionParams;
  CompatibilitySetup: { mode: 'alone' | 'together' } | undefined;
  CompatibilityResult: SessionParams;
  RoomWaiting: SessionParams;
  Tarot: { tellerId: TellerId };
  TarotResult: SessionParams;
  /** `sessionId` names a reading that failed or went unanswered, to try again. */
  Face: { tellerId: TellerId; sessionId?: string };
  FaceResult: SessionParams;
  /** With params, the user came short of `cost` for that purpose, and goes back to it afterwards. */
  RightsStore: (Purpose & { cost: number }) | undefined;
  Ledger: undefined;
  Profiles: undefined;
  WidgetGuide: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
export type AppNavigation = NativeStackNavigationProp<StackParams>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
