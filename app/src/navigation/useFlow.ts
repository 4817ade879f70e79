import type { Session, TellerId } from '@dalmasil/contract';
import { useNavigation } from '@react-navigation/native';
import { shareInvite } from '../helpers/shareInvite';
import type { ConversationsStore } from '../store/ConversationsStore';
import { useStores } from '../store/StoreProvider';
import type { Intent } from './intent';
import type { AppNavigation } from './types';
import { useOpenSession } from './useOpenSession';
import { usePaidAction } from './usePaidAction';

interface Flow {
  /** Goes to the screen that asks for the intent's next missing choice or, with none missing, carries it out. */
  advance(intent: Intent): Promise<void>;
  busy: boolean;
}

function startSession(
  conversations: ConversationsStore,
  intent: Exclude<Intent, { kind: 'tarot' | 'face' | 'join' }>,
  profileId: string,
  tellerId: TellerId,
): Promise<Session> {
  const request = { tellerId, profileIds: [profileId] };
  switch (intent.kind) {
    case 'saju':
      return conversations.start({ ...request, type: 'saju' });
    case 'fortune':
      return conversations.start({ ...request, type: 'fortune', scope: intent.scope, date: intent.date });
    case 'compatRoom':
      return conversations.createRoom({ tellerId, profileId });
    case 'compatSolo':
      return typeof intent.partner === 'string'
        ? conversations.start({ tellerId, type: 'compatSolo', profileIds: [profileId, intent.partner] })
        : conversations.start({ ...request, type: 'compatSolo', partner: intent.partner });
  }
}

/** The way to every consultation. Each step adds its choice to the intent and advances it again. */
export function useFlow(): Flow {
  const navigation = useNavigation<AppNavigation>();
  const { conversations, profiles } = useStores();
  const { run, busy } = usePaidAction();
  const openSession = useOpenSession();

  async function join(token: string, profileId: string): Promise<Session> {
    try {
      return await conversations.joinRoom(token, profileId);
    } catch (error) {
      // The seat may have gone while the partner typed. Join asks again, and says why.
      navigation.popTo('Join', { token });
      throw error;
    }
  }

  function open(session: Session | undefined): void {
    if (session) openSession(session);
    if (session?.status === 'waiting') void shareInvite(session);
  }

  async function advance(intent: Intent): Promise<void> {
    const { tellerId, profileId = profiles.main?.id } = intent;
    if (intent.kind === 'tarot' || intent.kind === 'face') {
      if (!tellerId) return navigation.navigate('TellerPicker', { intent });
      return navigation.navigate(intent.kind === 'tarot' ? 'Tarot' : 'Face', { tellerId });
    }
    if (!profileId) return navigation.navigate('ProfileSetup', { intent });
    if (intent.kind === 'join') {
      return open(await run({ item: 'compatRoom' }, () => join(intent.token, profileId)));
    }
    if (intent.kind === 'compatSolo' && !intent.partner) return navigation.navigate('CompatibilitySetup');
    if (!tellerId) return navigation.navigate('TellerPicker', { intent: { ...intent, profileId } });
    open(await run({ item: intent.kind }, () => startSession(conversations, intent, profileId, tellerId)));
  }

  return { advance, busy };
}
