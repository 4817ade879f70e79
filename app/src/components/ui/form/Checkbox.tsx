import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../../constants/theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable, type TouchableProps } from '../buttons/Touchable';

interface CheckboxProps extends Pick<TouchableProps, 'style' | 'aria-label'> {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, onChange, style, ...props }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.row, style]}
      {...props}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon name="check" size={16} color="onPrimary" />}
      </View>
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.quiet,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
