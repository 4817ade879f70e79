import type { GlossaryEntry } from '@dalmasil/saju/glossary';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../constants/theme';
import { useLocalized } from '../../locales';
import { Text } from '../ui';

export function Definition({ entry }: { entry: GlossaryEntry }): ReactElement {
  const localized = useLocalized();
  const styles = useStyles();
  return (
    <View style={styles.definition}>
      <View style={styles.head}>
        <Text role="heading" aria-level={3} variant="heading" style={styles.name}>
          {localized(entry.name)}
        </Text>
        <Text aria-hidden variant="hanja" color="primary" style={styles.hanja}>
          {entry.hanja}
        </Text>
      </View>
      <Text>{localized(entry.text)}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  definition: {
    gap: spacing.xs,
    padding: spacing.gap,
    borderRadius: radius.field,
    backgroundColor: colors.input,
  },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  name: { flexShrink: 1 },
  hanja: { fontSize: 15, lineHeight: 22 },
}));
