import type { CharacterRef, Finding } from '@dalmasil/saju/types';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../constants/theme';
import { useLocalized } from '../../locales';
import { Card, Icon, Text, Touchable } from '../ui';
import { COLUMNS } from './PillarRow';
import { ToneTag } from './ToneTag';

interface FindingCardProps {
  finding: Finding;
  onPress: () => void;
  /** Given, the card unfolds its children in place. Left out, it leads somewhere else. */
  expanded?: boolean;
  children?: ReactNode;
}

/** The chart's eight seats in miniature, with the finding's filled in. */
function SeatMap({ evidence }: { evidence: CharacterRef[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.map}>
      {COLUMNS.map((position) => (
        <View key={position} style={styles.pillar}>
          {['stem', 'branch'].map((part) => (
            <View
              key={part}
              style={[
                styles.seat,
                evidence.some((ref) => ref.position === position && ref.part === part) && styles.lit,
              ]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

export function FindingCard({ finding, onPress, expanded, children }: FindingCardProps): ReactElement {
  const { t } = useTranslation();
  const localized = useLocalized();
  const styles = useStyles();
  const { label, text, tone, evidence } = finding;
  const isOfOneChart = evidence.length > 0 && evidence.every(({ person }) => person === undefined);
  const foldIcon = expanded ? 'chevron-up' : 'chevron-down';

  return (
    <Card flush>
      <Touchable aria-expanded={expanded} onPress={onPress} style={styles.summary}>
        <View style={styles.head}>
          <View style={styles.title}>
            <Text variant="heading">{localized(label)}</Text>
            <ToneTag tone={tone} label={t(`saju.findings.tones.${tone}`)} />
          </View>
          {isOfOneChart && <SeatMap evidence={evidence} />}
          <Icon name={expanded === undefined ? 'chevron-right' : foldIcon} size={18} color="quiet" />
        </View>
        <Text>{localized(text)}</Text>
      </Touchable>
      {expanded && <View style={styles.details}>{children}</View>}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  summary: { gap: spacing.sm, padding: spacing.page },
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  details: { gap: spacing.gap, paddingHorizontal: spacing.page, paddingBottom: spacing.gap },
  map: { flexDirection: 'row', gap: 3 },
  pillar: { gap: 3 },
  seat: { width: 12, height: 14, borderRadius: 4, backgroundColor: colors.border },
  lit: { backgroundColor: colors.primary, boxShadow: `0 0 6px 1px ${colors.strongTint}` },
}));
