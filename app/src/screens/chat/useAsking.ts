import type { Session } from '@dalmasil/contract';
import { payerOf } from '../../components/chat/payerOf';
import { usePaidAction } from '../../navigation/usePaidAction';
import { useStores } from '../../store/StoreProvider';

/** Sends a question in a session, and leads the user on from a refusal. */
export function useAsking(session: Session): { ask(send: () => Promise<void>): void; busy: boolean } {
  const { run, busy } = usePaidAction(payerOf(session, useStores().account.userId));
  return { ask: (send) => void run({ item: 'question' }, send), busy };
}
