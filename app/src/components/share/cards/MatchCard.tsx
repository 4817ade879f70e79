import { COMPATIBILITY_PARTS, type Pillar } from '@dalmasil/saju/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocalized } from '../../../locales';
import type { CardProps } from '../shareable';
import { FiguresBand, HeadlineBand, ScoreBand } from './bands';
import { Frame } from './Frame';
import { AnimalMedallion, ScoreMedallion } from './medallions';
import { unit } from './units';
import { useAnimalName } from './useAnimalName';
import { Words } from './Words';

const SCORE = { x: 180, y: 136, radius: 54 };
const SEATS = [
  { who: 'first', x: 68, y: 156, radius: 38 },
  { who: 'second', x: 292, y: 156, radius: 38 },
] as const;
const NAME_WIDTH = 98;
const SHORT_NAME = 7;

function Nameplate({ x, name, day }: { x: number; name: string; day: Pillar }): ReactElement {
  const animalName = useAnimalName();
  return (
    <View style={[styles.nameplate, { left: unit(x - NAME_WIDTH / 2) }]}>
      <Words variant="label" size={name.length > SHORT_NAME ? 10 : 13}>
        {name}
      </Words>
      <Words size={9.5} color="quiet">
        {animalName(day)}
      </Words>
    </View>
  );
}

export function MatchCard({ facts, personal }: CardProps<'compatibility'>): ReactElement {
  const { t } = useTranslation();
  const localized = useLocalized();
  const { score, headline, parts } = facts.compatibility;
  const seats = SEATS.map(({ who, ...spot }, index) => {
    const { name, pillars } = facts.people[index];
    return { who, spot, day: pillars.day, name: personal ? name : t(`share.match.people.${who}`) };
  });

  return (
    <Frame
      title={t('share.match.title')}
      art={
        <>
          <ScoreMedallion {...SCORE} score={score} />
          {seats.map(({ who, spot, day }) => (
            <AnimalMedallion key={who} {...spot} pillar={day} />
          ))}
        </>
      }
    >
      <ScoreBand {...SCORE} score={score} />
      {seats.map(({ who, spot, name, day }) => (
        <Nameplate key={who} x={spot.x} name={name} day={day} />
      ))}
      <HeadlineBand>{localized(headline)}</HeadlineBand>
      <FiguresBand
        figures={COMPATIBILITY_PARTS.map((part) => ({
          name: t(`compatibility.parts.${part}`),
          value: parts[part],
        }))}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  nameplate: { position: 'absolute', top: unit(201), width: unit(NAME_WIDTH) },
});
