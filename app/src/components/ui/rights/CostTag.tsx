import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../../constants/theme';
import { Text } from '../basics/Text';
import { Coin } from './Coin';

interface CostTagProps {
  amount: number;
  /** Rights to be earned, not spent: "+1" on a pill. */
  reward?: boolean;
}

export function CostTag({ amount, reward }: CostTagProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  if (amount === 0) {
    return (
      <Text variant="label" color="primary">
        {t('common.free')}
      </Text>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.rights', { count: amount })}
      style={[styles.tag, reward && styles.reward]}
    >
      <Coin size={14} />
      <Text variant="label" color={reward ? 'primary' : 'quiet'}>
        {reward ? `+${amount}` : amount}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  tag: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  reward: {
    paddingHorizontal: spacing.gap,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
}));
