import { partOf } from '@dalmasil/saju';
import {
  ELEMENT_NAMES,
  POSITION_NAMES,
  RELATION_NAMES,
  type TermId,
  characterName,
  elementOf,
  placeName,
} from '@dalmasil/saju/terms';
import type { Chart } from '@dalmasil/saju/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COLUMNS, PillarRow } from '../../components/chart/PillarRow';
import { Icon, SectionHeading, Text, Touchable } from '../../components/ui';
import { makeStyles, useTheme } from '../../constants/theme';
import { useLocalized } from '../../locales';

interface RelationsProps {
  chart: Chart;
  onTerms: (terms: TermId[]) => void;
}

/** A relation's characters under their pillars, strung on one line. */
function Strand({
  chart,
  onTerms,
  relation,
}: RelationsProps & { relation: Chart['relations'][number] }): ReactElement {
  const { t } = useTranslation();
  const localized = useLocalized();
  const styles = useStyles();
  const { colors, elements } = useTheme();
  const { kind, positions, element } = relation;
  const part = partOf(kind);
  const ink = element ? 'primary' : 'warning';
  const name = localized(RELATION_NAMES[kind]);
  const title = element
    ? t('saju.balance.forms', { relation: name, element: localized(ELEMENT_NAMES[element]) })
    : name;
  const centres = positions.map((position) => (100 * (COLUMNS.indexOf(position) + 0.5)) / COLUMNS.length);
  const places = positions.map((position) => localized(placeName({ position, part })));

  return (
    <Touchable
      aria-label={`${title}: ${places.join(', ')}`}
      onPress={() => onTerms([kind, 'relations'])}
      style={styles.strand}
    >
      <View style={styles.name}>
        <Icon name={element ? 'link' : 'zap'} size={13} color={ink} />
        <Text variant="label" color={ink}>
          {title}
        </Text>
      </View>
      <View style={styles.beads}>
        <View
          style={[
            styles.line,
            {
              left: `${Math.min(...centres)}%`,
              right: `${100 - Math.max(...centres)}%`,
              backgroundColor: colors[ink],
            },
          ]}
        />
        <PillarRow>
          {(position) => {
            const character = positions.includes(position) && chart[position]?.[part];
            if (!character) return null;
            const { tile, text } = elements[elementOf(character)];
            return (
              <View style={[styles.bead, { backgroundColor: tile }]}>
                <Text variant="label" style={{ color: text }} numberOfLines={1} adjustsFontSizeToFit>
                  {t(`saju.balance.${part}`, {
                    name: localized(characterName(character)),
                    element: localized(ELEMENT_NAMES[elementOf(character)]),
                  })}
                </Text>
              </View>
            );
          }}
        </PillarRow>
      </View>
    </Touchable>
  );
}

export function Relations({ chart, onTerms }: RelationsProps): ReactElement {
  const { t } = useTranslation();
  const localized = useLocalized();
  const styles = useStyles();

  return (
    <View style={styles.relations}>
      <SectionHeading title={t('saju.balance.relations')} hint={t('saju.balance.relationsHint')} />
      {chart.relations.length === 0 ? (
        <Text color="quiet">{t('saju.balance.noRelations')}</Text>
      ) : (
        <View aria-hidden>
          <PillarRow>
            {(position) => (
              <Text variant="small" color="quiet" align="center">
                {localized(POSITION_NAMES[position])}
              </Text>
            )}
          </PillarRow>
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
