import { Children, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useTheme, type ColorName, type TextVariant } from '../../../constants/theme';
import { fitsHeadingFont, joinSyllables } from './koreanText';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

const KEEP_WORDS =
  Platform.OS === 'web' && ({ wordBreak: 'keep-all', overflowWrap: 'anywhere' } as TextStyle);

const EVEN_LINES = Platform.OS === 'web' && ({ textWrapStyle: 'balance' } as TextStyle);

function keepWordsOnAndroid(children: ReactNode): ReactNode {
  if (Platform.OS !== 'android') return children;
  return Children.map(children, (child) => (typeof child === 'string' ? joinSyllables(child) : child));
}

const MOST_POINTS_ADDED = 15;

/** Text grows to 200%. Headings grow less, as the systems' own do, so that a long word still fits a line. */
function mostGrowth(fontSize: number): number {
  return Math.min(2, 1 + MOST_POINTS_ADDED / fontSize);
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const { colors, fonts, type } = useTheme();
  const isHeading = type[variant].fontFamily === fonts.heading;
  // A heading with a rare syllable changes font as a whole, which looks better than one odd letter.
  const lacksGlyph = isHeading && typeof children === 'string' && !fitsHeadingFont(children);
  const font = lacksGlyph ? fonts.bold : type[variant].fontFamily;
  // Every phone has a font for Hanja in running text, but not every computer.
  const fontFamily = Platform.OS === 'web' ? `${font}, ${fonts.hanja}` : font;
  const hasEvenLines = isHeading || align === 'center';

  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      textBreakStrategy={hasEvenLines ? 'balanced' : undefined}
      // React Native reads aria-live on a View only.
      accessibilityLiveRegion={
        Platform.OS === 'android' && props['aria-live'] === 'polite' ? 'polite' : undefined
      }
      maxFontSizeMultiplier={mostGrowth(type[variant].fontSize)}
      style={[
        type[variant],
        KEEP_WORDS,
        hasEvenLines && EVEN_LINES,
        { fontFamily, color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    >
      {props.selectable ? children : keepWordsOnAndroid(children)}
    </NativeText>
  );
}
