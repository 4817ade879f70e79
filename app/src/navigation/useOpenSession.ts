import type { SessionSummary, SessionType } from '@dalmasil/contract';
import { CommonActions, useNavigation } from '@react-navigation/native';
import type { AppNavigation, StackParams } from './types';

export const RESULT_SCREENS = {
  saju: 'SajuResult',
  sajuDeep: 'SajuResult',
  compatSolo: 'CompatibilityResult',
  compatRoom: 'CompatibilityResult',
  tarot: 'TarotResult',
  face: 'FaceResult',
  fortune: null,
} as const satisfies Record<SessionType, keyof StackParams | null>;

/** Screens that only lead up to a session. Going back from the session skips them. */
const STEPS = new Set<string>([
  'Join',
  'ProfileSetup',
  'TellerPicker',
  'CompatibilitySetup',
  'RoomWaiting',
  'Tarot',
  'Face',
] satisfies (keyof StackParams)[]);

type Openable = Pick<SessionSummary, 'id' | 'type' | 'status'>;
type View = 'result' | 'chat';

function screenOf({ type, status }: Openable, view: View): keyof StackParams {
  if (type === 'compatRoom') return status === 'open' ? 'Chat' : 'RoomWaiting';
  return view === 'chat' ? 'Chat' : (RESULT_SCREENS[type] ?? 'Chat');
}

function shows({ params }: { params?: object }, sessionId: string): boolean {
  return params !== undefined && 'sessionId' in params && params.sessionId === sessionId;
}

/** Opens a session on the screen that suits it, or returns to the one that shows it. Pass `chat` to resume talking. */
export function useOpenSession(): (session: Openable, view?: View) => void {
  const navigation = useNavigation<AppNavigation>();
  return (session, view = 'result') => {
    const stack = navigation.getParent() ?? navigation;
    const opened = { name: screenOf(session, view), params: { sessionId: session.id } };
    stack.dispatch((state) => {
      const kept = state.routes.filter(({ name }) => !STEPS.has(name));
      const routes = shows(kept[kept.length - 1], session.id) ? kept : [...kept, opened];
      return CommonActions.reset({ routes, index: routes.length - 1 } as typeof state);
    });
  };
}
