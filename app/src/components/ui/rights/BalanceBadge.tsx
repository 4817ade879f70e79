import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { makeStyles } from '../../../constants/theme';
import { Text } from '../basics/Text';
import { Touchable } from '../buttons/Touchable';
import { Coin } from './Coin';

/** A coin that drops into its place whenever the balance rises. */
export function BalanceCoin({ balance, size = 16 }: { balance: number; size?: number }): ReactElement {
  const height = useSharedValue(0);
  const previous = useRef(balance);
  const falling = useAnimatedStyle(() => ({
    transform: [{ translateY: -22 * height.get() }, { scale: 1 + 0.6 * height.get() }],
  }));

  useEffect(() => {
    if (balance > previous.current) {
      height.set(
        withSequence(withTiming(1, { duration: 0 }), withTiming(0, { duration: 650, easing: Easing.bounce })),
      );
    }
    previous.current = balance;
  }, [balance, height]);

  return (
    <Animated.View style={falling}>
      <Coin size={size} />
    </Animated.View>
  );
}

interface BalanceBadgeProps {
  balance: number;
  onPress: () => void;
  /** The number alone, for a crowded header. */
  compact?: boolean;
}

export function BalanceBadge({ balance, onPress, compact }: BalanceBadgeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable aria-label={t('common.rights', { count: balance })} onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
        <BalanceCoin balance={balance} />
        <Text variant="label" color="primary">
          {compact ? balance : t('common.balance', { count: balance })}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius, sizes }) => ({
  target: { minHeight: sizes.touch, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gap,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
}));
