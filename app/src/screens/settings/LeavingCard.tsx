import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmedRow } from '../../components/layouts/ConfirmedRow';
import { Card, Notice } from '../../components/ui';
import { useStores } from '../../store/StoreProvider';

export const LeavingCard = observer(function LeavingCard(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { account, connectivity, snackbar } = stores;

  async function deleteData(): Promise<void> {
    await account.deleteData();
    snackbar.show(t('settings.deletion.done'));
  }

  return (
    <Card flush>
      {account.isMember && (
        <ConfirmedRow
          icon="log-out"
          label={t('settings.signOut.action')}
          question={t('settings.signOut.title')}
          message={t('settings.signOut.message')}
          confirmLabel={t('settings.signOut.action')}
          onConfirm={() => stores.signOut()}
        />
      )}
      <ConfirmedRow
        danger
        icon="trash-2"
        label={t('settings.deletion.action')}
        question={t('settings.deletion.title')}
        message={t(account.isMember ? 'settings.deletion.message' : 'settings.deletion.guestMessage')}
        confirmLabel={t('settings.deletion.confirm')}
        disabled={!connectivity.online}
        onConfirm={deleteData}
      >
        {account.rights > 0 && (
          <Notice tone="warning" message={t('settings.deletion.rightsLost', { count: account.rights })} />
        )}
      </ConfirmedRow>
    </Card>
  );
});
