import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStores } from '../../store/StoreProvider';

/** The ad network's banner. It takes no room offline, or where there is no network to fill it. */
export const AdSlot = observer(function AdSlot(): ReactElement | null {
  const { t } = useTranslation();
  const { connectivity, earning } = useStores();
  const { ads } = earning;

  if (!ads || !connectivity.online) return null;
  return (
    <View role="group" aria-label={t('rights.ad.label')}>
      <ads.Banner />
    </View>
  );
});
