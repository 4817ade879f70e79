import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../../constants/theme';
import { Text } from '../basics/Text';
import { useLargeText } from '../basics/useLargeText';
import { Touchable } from '../buttons/Touchable';

interface SegmentedControlProps<Value extends string> {
  /** Read out, not shown. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** In a card, where it takes the colour of the text fields. */
  inForm?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  inForm,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const hasLargeText = useLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, inForm && styles.inForm]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.target, hasLargeText ? styles.asWideAsItsWords : styles.equal]}
          >
            {/* Android loses the corners of a view that it first left out for having nothing to draw. */}
            <View
              collapsable={false}
              style={[styles.segment, hasLargeText && styles.spaced, chosen && styles.chosen]}
            >
              <Text
                variant={chosen ? 'strong' : 'body'}
                color={chosen ? 'primary' : 'quiet'}
                align="center"
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, scheme, spacing, radius, sizes }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.field,
    backgroundColor: colors.track,
  },
  inForm: { backgroundColor: colors.input },
  equal: { flex: 1 },
  asWideAsItsWords: { flexGrow: 1, maxWidth: '100%' },
  target: { minHeight: sizes.field, paddingVertical: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radius.sm },
  spaced: { paddingHorizontal: spacing.sm },
  chosen:
    scheme === 'light'
      ? { backgroundColor: colors.card, boxShadow: '0 1px 3px rgba(23, 21, 31, 0.14)' }
      : { backgroundColor: colors.tint, boxShadow: `0 0 0 1px ${colors.strongTint}` },
  label: { fontSize: 14, lineHeight: 19 },
}));
