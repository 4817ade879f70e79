import { type InvitePreview, routes } from '@dalmasil/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStores } from '../../store/StoreProvider';

type Outcome = { preview?: InvitePreview; error?: unknown };

const CUT_SHORT: Outcome = {
  preview: { state: 'malformed', inviterName: null, inviteCode: null, tellerId: null, sessionId: null },
};

/** What a link means to this user. It is asked again when they sign in, reconnect or come back to the screen. */
export function useInvitePreview(token: string): Outcome & { reload(): void } {
  const { api, account, connectivity } = useStores();
  const focused = useIsFocused();
  const [tries, setTries] = useState(0);
  const [outcomes, setOutcomes] = useState<Record<string, Outcome>>({});
  const key = `${account.userId}/${token}`;

  useEffect(() => {
    if (!token || !focused) return;
    let wanted = true;
    api.call(routes.previewInvite, { params: { token } }).then(
      (preview) => wanted && setOutcomes({ [key]: { preview } }),
      (error: unknown) => wanted && setOutcomes((last) => ({ [key]: { ...last[key], error } })),
    );
    return () => void (wanted = false);
  }, [api, token, key, focused, tries, connectivity.active]);

  return { ...(token ? outcomes[key] : CUT_SHORT), reload: () => setTries((count) => count + 1) };
}
