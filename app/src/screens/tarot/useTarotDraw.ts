import { type Deck, routes, type TellerId } from '@dalmasil/contract';
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { useRef, useState } from 'react';
import { newId } from '../../helpers/newId';
import { useOpenSession } from '../../navigation/useOpenSession';
import { usePaidAction } from '../../navigation/usePaidAction';
import { useStores } from '../../store/StoreProvider';

const PURPOSE = { item: 'tarot' } as const;

export interface TarotDrawing {
  /** Null until the cards are shuffled. */
  deck: Deck | null;
  /** The slot whose card is being fetched. */
  lifted: number | null;
  busy: boolean;
  shuffle(question: string): Promise<void>;
  pick(slot: number): Promise<void>;
  /** Pays for the reading of the drawn cards, and opens it. */
  read(): Promise<void>;
  putAway(): void;
}

export function useTarotDraw(tellerId: TellerId): TarotDrawing {
  const { api, conversations } = useStores();
  const { run, busy } = usePaidAction();
  const openSession = useOpenSession();
  const [deck, setDeck] = useState<Deck | null>(null);
  const [lifted, setLifted] = useState<number | null>(null);
  /** The server keeps one shuffle for an id, so the same question asked again finds the same cards. */
  const asked = useRef({ id: '', question: '' });

  async function shuffle(question: string): Promise<void> {
    if (question !== asked.current.question) asked.current = { id: newId(), question };
    setDeck(await api.call(routes.shuffleDeck, { body: asked.current }));
  }

  async function pick(slot: number): Promise<void> {
    void selectionAsync();
    setLifted(slot);
    try {
      setDeck(await api.call(routes.pickCard, { params: { id: asked.current.id }, body: { slot } }));
      void impactAsync(ImpactFeedbackStyle.Medium);
    } finally {
      setLifted(null);
    }
  }

  async function read(): Promise<void> {
    openSession(await conversations.start({ ...asked.current, type: 'tarot', tellerId }));
  }

  return {
    deck,
    lifted,
    busy,
    shuffle: (question) => run(PURPOSE, () => shuffle(question)),
    pick: (slot) => run(PURPOSE, () => pick(slot)),
    read: () => run(PURPOSE, read),
    putAway: () => setDeck(null),
  };
}
