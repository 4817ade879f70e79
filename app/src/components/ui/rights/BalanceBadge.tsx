import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, View } from 'react-native';
import { makeStyles } from '../../../constants/theme';
import { glide } from '../basics/motion';
import { Text } from '../basics/Text';
import { Touchable } from '../buttons/Touchable';
import { Coin } from './Coin';

const DROP = 22;

/** A coin that drops into its place whenever the balance rises. */
export function BalanceCoin({ balance, size = 16 }: { balance: number; size?: number }): ReactElement {
  const [translateY] = useState(() => new Animated.Value(0));
  const scale = translateY.interpolate({ inputRange: [-DROP, 0], outputRange: [1.6, 1] });
  const previous = useRef(balance);

  useEffect(() => {
    if (balance > previous.current) {
      translateY.setValue(-DROP);
      glide(translateY, 0, { duration: 650, easing: Easing.bounce }).start();
    }
    previous.current = balance;
  }, [balance, translateY]);

  return (
    <Animated.View style={{ transform: [{ translateY }, { scale }] }}>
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
