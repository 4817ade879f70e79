import { Children, createContext, use, type ReactElement, type ReactNode } from 'react';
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

function keepWordsOnAndroid(children: ReactNode): ReactNode {
  if (Platform.OS !== 'android') return children;
  return Children.map(children, (child) => (typeof child === 'string' ? joinSyllables(child) : child));
}

const MOST_POINTS_ADDED = 15;

/** How far the phone's text size may enlarge text. Columns that cannot widen set less. */
export const TextGrowth = createContext(2);

/** Headings grow less, as the systems' own do, so that a long word still fits a line. */
function mostGrowth(fontSize: number, limit: number): number {
  return Math.min(limit, 1 + MOST_POINTS_ADDED / fontSize);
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
  const growth = use(TextGrowth);
  // A heading with a rare syllable changes font as a whole, which looks better than one odd letter.
  const lacksGlyph =
    type[variant].fontFamily === fonts.heading && typeof children === 'string' && !fitsHeadingFont(children);

  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      // React Native reads aria-live on a View only.
      accessibilityLiveRegion={
        Platform.OS === 'android' && props['aria-live'] === 'polite' ? 'polite' : undefined
      }
      maxFontSizeMultiplier={mostGrowth(type[variant].fontSize, growth)}
      style={[
        type[variant],
        KEEP_WORDS,
        { color: colors[color], textAlign: align },
        lacksGlyph && { fontFamily: fonts.bold },
        style,
      ]}
      {...props}
    >
      {props.selectable ? children : keepWordsOnAndroid(children)}
    </NativeText>
  );
}
