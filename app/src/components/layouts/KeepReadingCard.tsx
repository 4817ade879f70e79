import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../store/StoreProvider';
import { Card, ListRow } from '../ui';

/** Asks a guest to sign up so that their reading is saved. A member sees nothing. */
export const KeepReadingCard = observer(function KeepReadingCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, connectivity } = useStores();
  if (account.isMember) return null;
  return (
    <Card flush>
      <ListRow
        icon="bookmark"
        title={t('home.guest.title')}
        subtitle={t('home.guest.message')}
        disabled={!connectivity.online}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Card>
  );
});
