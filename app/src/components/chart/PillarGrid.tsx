import { POSITION_NAMES, TEN_GOD_NAMES, type TermId, placeName } from '@dalmasil/saju/terms';
import { type ByPosition, type CharacterRef, type Chart, POSITIONS, type Pillar } from '@dalmasil/saju/types';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../constants/theme';
import { useLocale } from '../../locales';
import { Text, Touchable } from '../ui';
import { CharacterTile, type Emphasis, type TileSize } from './CharacterTile';
import { characterWords } from './characterWords';
import { PillarRow, PillarTable } from './PillarRow';
import { TurnOver } from './TurnOver';

interface PillarGridProps {
  /** A whole chart also shows its ten gods. */
  pillars: ByPosition<Pillar> & Partial<Pick<Chart, 'tenGods'>>;
  /** These light up and the rest dim. Left out, all keep their colours. */
  lit?: CharacterRef[];
  size?: TileSize;
  /** The pillars turn face up, year first. */
  turnOver?: boolean;
  /** Makes each character a button that asks for its glossary entries. */
  onTerms?: (terms: TermId[]) => void;
}

function emphasisOf({ position, part }: CharacterRef, lit?: CharacterRef[]): Emphasis | undefined {
  if (!lit) return position === 'day' && part === 'stem' ? 'self' : undefined;
  return lit.some((ref) => ref.position === position && ref.part === part) ? 'lit' : 'dim';
}

function Cell({
  place,
  pillars,
  lit,
  size,
  turnOver,
  onTerms,
}: PillarGridProps & { place: CharacterRef }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const styles = useStyles();
  const { position, part } = place;
  const character = pillars[position]?.[part];

  if (!character) {
    return (
      <View aria-hidden={part === 'branch'} style={styles[part]}>
        {pillars.tenGods && (
          <Text variant="caption" style={styles.god}>
            {' '}
          </Text>
        )}
        <View style={styles.unknown}>
          <Text variant="small" color="quiet" align="center">
            {t('saju.chart.unknownHour')}
          </Text>
        </View>
      </View>
    );
  }

  const god = pillars.tenGods?.[position]?.[part];
  const godName = god && TEN_GOD_NAMES[god][locale];
  const emphasis = emphasisOf(place, lit);
  const standsOut = emphasis === 'self' || emphasis === 'lit';
  const name = t(`saju.chart.${part}Label`, {
    place: placeName(place)[locale],
    ...characterWords(character, locale),
  });
  const label = [name, godName, emphasis === 'lit' && t('saju.chart.lit')].filter(Boolean).join(', ');
  const tile = <CharacterTile character={character} size={size} emphasis={emphasis} />;
  const content = (
    <>
      {god && (
        <Text
          variant={standsOut ? 'label' : 'caption'}
          color={standsOut ? 'primary' : 'quiet'}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.god}
        >
          {godName}
        </Text>
      )}
      {turnOver ? <TurnOver order={POSITIONS.indexOf(position)}>{tile}</TurnOver> : tile}
    </>
  );

  return onTerms ? (
    <Touchable
      aria-label={label}
      onPress={() => onTerms(god ? [character, god, position] : [character, position])}
      style={styles[part]}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles[part]}>
      {content}
    </View>
  );
}

/** Its children are further pillar rows, which go under the characters. */
export function PillarGrid({ children, ...props }: PillarGridProps & { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const styles = useStyles();
  return (
    <View role="group" aria-label={t('saju.chart.label')}>
      <PillarTable>
        <View style={styles.grid}>
          <PillarRow>
            {(position) => (
              <Text variant="label" align="center" style={props.pillars.tenGods && styles.closeHeading}>
                {POSITION_NAMES[position][locale]}
              </Text>
            )}
          </PillarRow>
          <PillarRow>{(position) => <Cell {...props} place={{ position, part: 'stem' }} />}</PillarRow>
          <PillarRow>{(position) => <Cell {...props} place={{ position, part: 'branch' }} />}</PillarRow>
        </View>
        {children}
      </PillarTable>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  grid: { gap: 6 },
  closeHeading: { marginBottom: -6 },
  stem: { flexGrow: 1 },
  branch: { flexGrow: 1, flexDirection: 'column-reverse' },
  god: { marginVertical: 2 },
  unknown: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    paddingHorizontal: 4,
    borderStyle: 'dashed',
    borderColor: colors.quiet,
  },
}));
