import { useState } from 'react';
import { useStores } from '../../store/StoreProvider';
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

  return {
    needed,
    block: {
      checked: preferences.consented,
      onChange: (consented) => preferences.update({ consented }),
      error,
    },
    confirm() {
      setError(!preferences.consented);
      return preferences.consented;
    },
  };
}
