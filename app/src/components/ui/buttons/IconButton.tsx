import type { ReactElement } from 'react';
import { makeStyles, type ColorName } from '../../../constants/theme';
import { Icon, type IconName } from '../basics/Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  size?: number;
  color?: ColorName;
  /** On a disc of the primary colour. */
  filled?: boolean;
}

export function IconButton({
  icon,
  label,
  size = 22,
  color,
  filled,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, filled && styles.filled, style]} {...props}>
      <Icon name={icon} size={size} color={filled ? 'onPrimary' : color} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes }) => ({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  filled: { backgroundColor: colors.primary },
}));
