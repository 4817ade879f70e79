import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useStores } from '../../store/StoreProvider';
import { Card, Coin, ListRow, useLargeText } from '../ui';
import { CheckInButton } from './CheckInButton';

export const CheckInCard = observer(function CheckInCard(): ReactElement {
  const { t } = useTranslation();
  const count = useStores().earning.summary.value?.checkIns.length;
  const stacked = useLargeText();

  return (
    <Card flush>
      <ListRow
        left={<Coin size={32} />}
        title={t('rights.checkIn.title')}
        subtitle={count ? t('rights.checkIn.days', { count }) : t('rights.checkIn.invitation')}
        right={!stacked && <CheckInButton short />}
      />
      {stacked && (
        <View style={styles.below}>
          <CheckInButton />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ below: { padding: spacing.page, paddingTop: 0 } });
