import type { SessionSummary } from '@dalmasil/contract';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/ui';
import { useLastShown } from '../../helpers/hooks/useLastShown';
import { useStores } from '../../store/StoreProvider';

interface Deleting {
  /** Deletes with an offer to undo. A room that somebody else may be in asks first. */
  request: (session: SessionSummary) => void;
  dialog: ReactNode;
}

export function useDeleting(): Deleting {
  const { t } = useTranslation();
  const { account, history, snackbar } = useStores();
  const [asking, setAsking] = useState<SessionSummary | null>(null);
  const room = useLastShown(asking);

  const remove = useCallback(
    ({ id, ownerId }: SessionSummary) => {
      const undo = { label: t('common.undo'), onPress: () => history.deletions.release(id) };
      snackbar.show(t(ownerId === account.userId ? 'history.deleted' : 'history.left'), undo);
      history.deletions.schedule(id, () => snackbar.show(t('history.deleteFailed')));
    },
    [account, history, snackbar, t],
  );

  const request = useCallback(
    (session: SessionSummary) =>
      session.type === 'compatRoom' && session.status !== 'closed' ? setAsking(session) : remove(session),
    [remove],
  );

  function confirm(): void {
    setAsking(null);
    if (asking) remove(asking);
  }

  const owns = room?.ownerId === account.userId;
  const ownersCase = room?.status === 'waiting' ? 'waiting' : 'owner';
  const dialog = (
    <Dialog
      {...t(`history.rooms.${owns ? ownersCase : 'partner'}`, { returnObjects: true })}
      visible={asking !== null}
      icon={owns ? 'trash-2' : 'log-out'}
      action={{ variant: 'danger', label: t(owns ? 'common.delete' : 'history.leave'), onPress: confirm }}
      onClose={() => setAsking(null)}
    />
  );
  return { request, dialog };
}
