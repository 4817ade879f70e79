import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, type ColorName } from '../../../constants/theme';
import { Text } from '../basics/Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextLinkProps extends Omit<TouchableProps, 'children'> {
  label: string;
  color?: ColorName;
}

export function TextLink({ label, color = 'quiet', style, ...props }: TextLinkProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.link, style]} {...props}>
      <Text variant="caption" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
