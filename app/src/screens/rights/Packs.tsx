import { type Pack, PACKS } from '@dalmasil/contract';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMemberAction } from '../../components/rights';
import { ErrorState, SectionHeading, SkeletonCard, TextLink } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useStores } from '../../store/StoreProvider';
import { PackCard } from './PackCard';

export const Packs = observer(function Packs({ onBought }: { onBought: () => void }): ReactElement {
  const { t } = useTranslation();
  const { connectivity, purchases } = useStores();
  const { online } = connectivity;
  const { value: prices, error, load } = purchases.prices;
  const { run, busy } = useMemberAction();
  const disabled = busy || !online;

  useEffect(() => void load(), [load, online]);

  async function buy(pack: Pack): Promise<string | null> {
    const outcome = await purchases.buy(pack.id);
    if (outcome !== 'paid') return outcome && t(`rights.packs.outcomes.${outcome}`);
    onBought();
    return t('rights.earned', { count: pack.rights });
  }

  async function restore(): Promise<string> {
    const redeemed = await purchases.restore();
    const count = redeemed.reduce((sum, { granted }) => sum + granted, 0);
    if (count > 0) return t('rights.earned', { count });
    const isWaiting = redeemed.some(({ status }) => status === 'pending');
    return isWaiting ? t('rights.packs.outcomes.pending') : t('rights.packs.nothingToRestore');
  }

  function shelf(): ReactElement {
    if (!prices && !error) return <SkeletonCard />;
    if (!prices?.length) return <ErrorState message={t('rights.packs.loadFailed')} onRetry={load} />;
    return (
      <View style={styles.shelf}>
        {PACKS.map((pack) => {
          const offer = prices.find(({ id }) => id === pack.id);
          const press = { disabled, onPress: () => run(() => buy(pack)) };
          return offer && <PackCard key={pack.id} pack={pack} price={offer.price} {...press} />;
        })}
      </View>
    );
  }

  return (
    <View>
      <View style={styles.heading}>
        <SectionHeading
          title={t('rights.packs.title')}
          right={
            <TextLink label={t('rights.packs.restore')} disabled={disabled} onPress={() => run(restore)} />
          }
        />
      </View>
      {shelf()}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { marginTop: -spacing.sm, paddingHorizontal: spacing.xs },
  shelf: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
