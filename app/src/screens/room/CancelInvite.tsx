import { COSTS, routes } from '@dalmasil/contract';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Notice } from '../../components/ui';
import { useAttempt } from '../../helpers/hooks/useAttempt';
import { useStores } from '../../store/StoreProvider';

export const CancelInvite = observer(function CancelInvite({
  sessionId,
}: {
  sessionId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { api, connectivity, conversations } = useStores();
  const { run, busy, failure } = useAttempt();
  const [asking, setAsking] = useState(false);

  async function cancel(): Promise<void> {
    conversations.adopt(await api.call(routes.cancelRoom, { params: { id: sessionId } }));
  }

  return (
    <>
      <Button
        variant="plain"
        compact
        label={t('room.cancel.action')}
        disabled={!connectivity.online}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        icon="rotate-ccw"
        title={t('room.cancel.title')}
        message={t('room.cancel.message', { count: COSTS.compatRoom })}
        action={{ label: t('room.cancel.confirm'), busy, onPress: () => run(cancel) }}
        cancelLabel={t('room.cancel.keep')}
        onClose={() => setAsking(false)}
      >
        {failure && <Notice tone="danger" message={failure} />}
      </Dialog>
    </>
  );
});
