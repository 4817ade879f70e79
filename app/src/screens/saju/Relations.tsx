import { partOf } from '@dalmasil/saju';
import {
  BRANCH_NAMES,
  ELEMENT_NAMES,
  POSITION_NAMES,
  RELATION_NAMES,
  type TermId,
  characterName,
  elementOf,
  placeName,
} from '@dalmasil/saju/terms';
import type { Branch, Chart, Position, Stem } from '@dalmasil/saju/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COLUMNS, PillarRow } from '../../components/chart/PillarRow';
import { Icon, SectionHeading, Text, Touchable, useLargeText } from '../../components/ui';
import { makeStyles, useTheme } from '../../constants/theme';
import { useLocalized } from '../../locales';

interface RelationsProps {
  chart: Chart;
  onTerms: (terms: TermId[]) => void;
}

function ColumnName({ position }: { position: Position }): ReactElement {
  const localized = useLocalized();
  return (
    <Text variant="small" color="quiet" align="center">
      {localized(POSITION_NAMES[position])}
    </Text>
  );
}

function Bead({ character }: { character: Stem | Branch | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const localized = useLocalized();
  const styles = useStyles();
  const { elements } = useTheme();
  if (!character) return null;

  const element = elementOf(character);
  return (
    <View style={[styles.bead, { backgroundColor: elements[element].tile }]}>
      <Text variant="label" style={{ color: elements[element].text }} numberOfLines={1} adjustsFontSizeToFit>
        {t(character in BRANCH_NAMES ? 'saju.balance.branch' : 'saju.balance.stem', {
          name: localized(characterName(character)),
          element: localized(ELEMENT_NAMES[element]),
        })}
      </Text>
    </View>
  );
}

/** A relation's characters strung on one line under their pillars or, with large text, each under its own pillar's name. */
function Strand({
  chart,
  onTerms,
  relation,
}: RelationsProps & { relation: Chart['relations'][number] }): ReactElement {
  const { t } = useTranslation();
  const localized = useLocalized();
  const styles = useStyles();
  const { colors } = useTheme();
  const hasLargeText = useLargeText();
  const { kind, positions, element } = relation;
  const part = partOf(kind);
  const ink = element ? 'primary' : 'warning';
  const name = localized(RELATION_NAMES[kind]);
  const title = element
    ? t('saju.balance.forms', { relation: name, element: localized(ELEMENT_NAMES[element]) })
    : name;
  const centres = positions.map((position) => (100 * (COLUMNS.indexOf(position) + 0.5)) / COLUMNS.length);
  const span = { left: `${Math.min(...centres)}%`, right: `${100 - Math.max(...centres)}%` } as const;
  const places = positions.map((position) => localized(placeName({ position, part })));

  return (
    <Touchable
      aria-label={`${title}: ${places.join(', ')}`}
      onPress={() => onTerms([kind, 'relations'])}
      style={styles.strand}
    >
      <View style={styles.name}>
        <Icon name={element ? 'link' : 'zap'} size={13} color={ink} />
        <Text variant="label" color={ink} style={styles.title}>
          {title}
        </Text>
      </View>
      {hasLargeText ? (
        <View style={styles.loose}>
          {COLUMNS.filter((position) => positions.includes(position)).map((position) => (
            <View key={position}>
              <ColumnName position={position} />
              <Bead character={chart[position]?.[part]} />
            </View>
          ))}
        </View>
      ) : (
        <View style={styles.beads}>
          <View style={[styles.line, span, { backgroundColor: colors[ink] }]} />
          <PillarRow>
            {(position) => positions.includes(position) && <Bead character={chart[position]?.[part]} />}
          </PillarRow>
        </View>
      )}
    </Touchable>
  );
}

export function Relations({ chart, onTerms }: RelationsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useLargeText();

  return (
    <View style={styles.relations}>
      <SectionHeading title={t('saju.balance.relations')} hint={t('saju.balance.relationsHint')} />
      {chart.relations.length === 0 && <Text color="quiet">{t('saju.balance.noRelations')}</Text>}
      {chart.relations.length > 0 && !hasLargeText && (
        <View aria-hidden>
          <PillarRow>{(position) => <ColumnName position={position} />}</PillarRow>
        </View>
      )}
      {chart.relations.map((relation) => (
        <Strand
          key={`${relation.kind}${relation.positions.join()}`}
          chart={chart}
          relation={relation}
          onTerms={onTerms}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  relations: { gap: spacing.sm, marginTop: spacing.xs },
  strand: { gap: spacing.xs, paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
  loose: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  beads: { justifyContent: 'center' },
  line: { position: 'absolute', height: 2 },
  bead: {
    alignSelf: 'center',
    maxWidth: '100%',
    minWidth: 40,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radius.sm,
  },
}));
