import { createContext, useContext, useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** Longer than UIKit's fade. A modal that is unmounted never says that it has gone. */
const FADE_OUT_MS = 500;

/** True inside a modal, which can present one of its own at any time. */
export const InsideModal = createContext(false);

let allGone: Promise<unknown> = Promise.resolve();

/**
 * Whether a modal that is wanted may show now. iOS drops, without a word and for good, one that is
 * presented while another is up or fading out, so there they take turns.
 */
export function useModalTurn(wanted: boolean): boolean {
  const [hasTurn, setHasTurn] = useState(false);
  const queued = !useContext(InsideModal) && wanted && Platform.OS === 'ios';

  useEffect(() => {
    if (!queued) return undefined;
    let waiting = true;
    let leave: () => void;
    const gone = new Promise<void>((resolve) => (leave = resolve));
    allGone = allGone.then(() => {
      if (waiting) setHasTurn(true);
      return gone;
    });
    return () => {
      waiting = false;
      setHasTurn(false);
      setTimeout(leave, FADE_OUT_MS);
    };
  }, [queued]);

  return queued ? hasTurn : wanted;
}
