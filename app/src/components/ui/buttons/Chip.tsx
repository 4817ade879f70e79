import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../../constants/theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = { tinted: 'primary', outlined: 'text', selected: 'onInverse' } as const;

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: 'tinted' | 'outlined';
  icon?: IconName;
  trailingIcon?: IconName;
  /** Makes the chip one choice among several. Put them in a view with the `radiogroup` role. */
  selected?: boolean;
}

export function Chip({
  label,
  variant = 'tinted',
  icon,
  trailingIcon,
  selected,
  style,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const look = selected ? 'selected' : variant;
  const pill = (
    <View style={[styles.pill, styles[look], !props.onPress && style]}>
      {icon && <Icon name={icon} size={14} color={INKS[look]} />}
      <Text variant={look === 'outlined' ? 'caption' : 'label'} color={INKS[look]} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={INKS[look]} />}
    </View>
  );
  if (!props.onPress) return pill;

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={label}
      style={[styles.target, style]}
      {...props}
    >
      {pill}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius, sizes }) => ({
  target: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    minHeight: 34,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  tinted: { backgroundColor: colors.tint },
  outlined: { backgroundColor: colors.card, borderColor: colors.border },
  selected: { backgroundColor: colors.inverse },
  label: { flexShrink: 1 },
}));
