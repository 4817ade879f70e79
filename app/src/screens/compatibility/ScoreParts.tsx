import { type Compatibility, COMPATIBILITY_PARTS } from '@dalmasil/saju/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '../../components/ui';
import { makeStyles } from '../../constants/theme';

export function ScoreParts({ parts }: Pick<Compatibility, 'parts'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      {COMPATIBILITY_PARTS.map((part) => (
        <View
          key={part}
          accessible
          role="meter"
          aria-label={t(`compatibility.parts.${part}`)}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={parts[part]}
          style={styles.part}
        >
          <View style={styles.words}>
            <Text>{t(`compatibility.parts.${part}`)}</Text>
            <Text variant="strong">{parts[part]}</Text>
          </View>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${parts[part]}%` }]} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  part: { gap: spacing.xs },
  words: { flexDirection: 'row', justifyContent: 'space-between' },
  track: { borderRadius: radius.pill, backgroundColor: colors.tint },
  bar: { height: 8, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
