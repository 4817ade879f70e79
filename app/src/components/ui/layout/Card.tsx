import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../../../constants/theme';
import { Touchable } from '../buttons/Touchable';

interface CardProps extends ViewProps {
  /** Without padding or gaps, for list rows, which bring their own. */
  flush?: boolean;
  onPress?: () => void;
  disabled?: boolean;
}

export function Card({ flush, onPress, disabled, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const look = [styles.card, flush ? styles.flush : styles.padded, style];
  if (!onPress) return <View style={look} {...props} />;
  return <Touchable onPress={onPress} disabled={disabled} style={look} {...props} />;
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card },
  padded: { padding: spacing.page, gap: spacing.gap },
  flush: { overflow: 'hidden' },
}));
