import { COSTS } from '@dalmasil/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { errorText } from '../helpers/errorText';
import { useOneAtATime } from '../helpers/hooks/useOneAtATime';
import { isApiError } from '../services/api/ApiError';
import { useStores } from '../store/StoreProvider';
import type { Purpose } from './types';

interface PaidAction {
  /** Resolves to undefined when the action failed, which the user has then been told. */
  run<Result>(purpose: Purpose, action: () => Promise<Result>): Promise<Result | undefined>;
  busy: boolean;
}

/**
 * Runs one action at a time that the server may refuse. The store and sign-in open on top of
 * the current screen, so the user comes back to it as they left it.
 * `payer` names whoever pays in the user's place, since the store is no help to the user then.
 */
export function usePaidAction(payer?: string): PaidAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, snackbar } = useStores();
  const single = useOneAtATime();

  function explain(error: unknown, purpose: Purpose): void {
    if (isApiError(error, 'insufficient_rights')) {
      if (payer) return snackbar.show(t('errors.payerIsOut', { name: payer }));
      void account.refresh();
      navigation.navigate('RightsStore', { ...purpose, cost: error.problem?.cost ?? COSTS[purpose.item] });
    } else if (isApiError(error, 'signup_required')) {
      account.setPrompt('signUp');
    } else if (!isApiError(error, 'unauthorized')) {
      snackbar.show(errorText(error));
    }
  }

  async function run<Result>(purpose: Purpose, action: () => Promise<Result>): Promise<Result | undefined> {
    try {
      return await single.run(action);
    } catch (error) {
      explain(error, purpose);
      return undefined;
    }
  }

  return { run, busy: single.busy };
}
