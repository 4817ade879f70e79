import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { Text } from '../basics/Text';

interface HeadingProps {
  title: string;
  hint?: string;
}

/** The question that a screen opens with. */
export function PageHeading({ title, hint }: HeadingProps): ReactElement {
  return (
    <View style={styles.page}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {hint ? <Text color="quiet">{hint}</Text> : null}
    </View>
  );
}

export function SectionHeading({ title, hint, right }: HeadingProps & { right?: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="strong">
          {title}
        </Text>
        {hint ? (
          <Text variant="caption" color="quiet">
            {hint}
          </Text>
        ) : null}
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.xs, marginBottom: spacing.xs },
  section: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  words: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});
