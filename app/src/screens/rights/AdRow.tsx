import { LIMITS, REWARDS } from '@dalmasil/contract';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useMemberAction } from '../../components/rights';
import { CostTag, ListRow } from '../../components/ui';
import { useTheme } from '../../constants/theme';
import { useStores } from '../../store/StoreProvider';

export const AdRow = observer(function AdRow({ left }: { left: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { connectivity, earning } = useStores();
  const { run, busy } = useMemberAction();

  async function watch(): Promise<string> {
    const outcome = await earning.watchAd();
    return outcome === 'granted'
      ? t('rights.earned', { count: REWARDS.ad })
      : t(`rights.ad.outcomes.${outcome}`);
  }

  return (
    <ListRow
      icon="play"
      title={t('rights.ad.title')}
      subtitle={
        left > 0 ? t('rights.ad.left', { count: left, total: LIMITS.adsPerDay }) : t('rights.ad.noneLeft')
      }
      right={
        busy ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <CostTag reward amount={REWARDS.ad} />
        )
      }
      aria-busy={busy}
      disabled={busy || left === 0 || !connectivity.online}
      onPress={() => run(watch)}
    />
  );
});
