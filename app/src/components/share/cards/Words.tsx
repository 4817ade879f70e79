import type { ReactElement } from 'react';
import { Text } from '../../ui';
import type { TextProps } from '../../ui/basics/Text';
import { unit } from './units';

interface WordsProps extends TextProps {
  size: number;
}

/** Centred text, sized on the card's grid whatever the phone's text size. */
export function Words({ size, style, ...props }: WordsProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      align="center"
      style={[{ fontSize: unit(size), lineHeight: unit(Math.round(size * 1.38)) }, style]}
      {...props}
    />
  );
}
