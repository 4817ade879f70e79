import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { makeStyles, ThemeProvider, useTheme, type ColorName } from '../../../constants/theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { ground: 'primary', ink: 'onPrimary' },
  tinted: { ground: 'tint', ink: 'primary' },
  plain: { ground: null, ink: 'text' },
  danger: { ground: 'danger', ink: 'onDanger' },
} satisfies Record<string, { ground: ColorName | null; ink: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LOOKS | 'gold';
  icon?: IconName;
  /** 44 points high, for use inside a card or a row. */
  compact?: boolean;
  busy?: boolean;
}

export function Button({ variant = 'primary', ...props }: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  if (variant === 'gold') {
    return (
      <ThemeProvider scheme="night">
        <Button {...props} />
      </ThemeProvider>
    );
  }

  const { label, icon, compact, busy, disabled, style, ...rest } = props;
  const { ground, ink } = LOOKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        compact && styles.compact,
        ground && { backgroundColor: colors[ground] },
        busy && styles.busy,
        style,
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant={compact ? 'strong' : 'button'} color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ spacing, radius, sizes }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: sizes.touch, borderRadius: radius.field },
  busy: { opacity: 0.8 },
  label: { flexShrink: 1 },
}));
