import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStores } from '../../store/StoreProvider';
import type { Focusable } from '../ui';
import type { ConsentBlockProps } from './ConsentBlock';

interface Consent {
  /** It had not been given when the screen opened, so the screen shows the block. */
  needed: boolean;
  block: ConsentBlockProps;
  /** Whether the user may go on. If not, the block says why. */
  confirm(): boolean;
}

/** For a screen that is an `observer`. */
export function useConsent(): Consent {
  const { preferences } = useStores();
  const [needed] = useState(!preferences.consented);
  const [error, setError] = useState(false);
  const ref = useRef<Focusable>(null);

  return {
    needed,
    block: {
      checked: preferences.consented,
      onChange: (consented) => preferences.update({ consented }),
      error,
      ref,
    },
    confirm() {
      if (preferences.consented) return true;
      setError(true);
      Keyboard.dismiss();
      ref.current?.focus();
      return false;
    },
  };
}
