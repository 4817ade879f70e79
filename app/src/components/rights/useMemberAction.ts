import { useState } from 'react';
import { errorText } from '../../helpers/errorText';
import { isApiError } from '../../services/api/ApiError';
import { useStores } from '../../store/StoreProvider';

interface MemberAction {
  /** `action` resolves to what the user should be told, if anything. */
  run(action: () => Promise<string | null>): Promise<void>;
  busy: boolean;
}

/** Runs something that adds rights and says how it went. A guest is asked to sign up first. */
export function useMemberAction(): MemberAction {
  const { account, snackbar } = useStores();
  const [busy, setBusy] = useState(false);

  async function run(action: () => Promise<string | null>): Promise<void> {
    if (!account.isMember) return account.setPrompt('signUp');
    setBusy(true);
    const news = await action().catch((error: unknown) =>
      isApiError(error, 'unauthorized') ? null : errorText(error),
    );
    setBusy(false);
    if (news) snackbar.show(news);
  }

  return { run, busy };
}
