import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BalanceCoin, NightCard, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useStores } from '../../store/StoreProvider';
import { type Goal, goalName, nextGoal } from './goal';

interface BalanceCardProps {
  wanted?: Goal;
  link?: ReactNode;
}

export const BalanceCard = observer(function BalanceCard({ wanted, link }: BalanceCardProps): ReactElement {
  const { t } = useTranslation();
  const { rights } = useStores().account;

  function outlook(goal: Goal | undefined): string {
    if (!goal) return t('rights.plenty');
    const purpose = goalName(goal, t);
    const count = goal.cost - rights;
    return count > 0 ? t('rights.short', { count, purpose }) : t('rights.enough', { purpose });
  }

  return (
    <NightCard style={styles.card}>
      <BalanceCoin balance={rights} size={44} />
      <View style={styles.words}>
        <View style={styles.top}>
          <Text variant="figure">{t('common.rights', { count: rights })}</Text>
          <View style={styles.link}>{link}</View>
        </View>
        <Text variant="caption" color="quiet">
          {outlook(wanted ?? nextGoal(rights))}
        </Text>
      </View>
    </NightCard>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: spacing.page },
  words: { flex: 1, gap: 2 },
  top: {
    zIndex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  // The link's 44-point target reaches over the lines around it.
  link: { marginVertical: -spacing.sm },
});
