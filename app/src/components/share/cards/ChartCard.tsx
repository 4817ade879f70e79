import { characterName } from '@dalmasil/saju/terms';
import type { Branch, Stem } from '@dalmasil/saju/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GOLD } from '../../../constants/theme';
import { useLocalized } from '../../../locales';
import type { CardProps } from '../shareable';
import { Band } from './bands';
import { Frame } from './Frame';
import { AnimalMedallion, Rays } from './medallions';
import { unit } from './units';
import { useAnimalName } from './useAnimalName';
import { Words } from './Words';

const MEDALLION = { x: 180, y: 156, radius: 72 };

function Character({ character }: { character: Stem | Branch }): ReactElement {
  const localized = useLocalized();
  return (
    <View style={styles.character}>
      <Words variant="hanja" size={38} color="primary">
        {character}
      </Words>
      <Words size={10} color="quiet">
        {localized(characterName(character))}
      </Words>
    </View>
  );
}

/** All of it follows from the day pillar. Even the chart's headline would tell the season of birth. */
export function ChartCard({ facts: { name, chart }, personal }: CardProps<'saju'>): ReactElement {
  const { t } = useTranslation();
  const animalName = useAnimalName();
  const { day } = chart;
  const traits = t(`share.chart.traits.${day.branch}`).split(',');

  return (
    <Frame
      title={personal ? t('share.chart.named', { name }) : t('share.chart.unnamed')}
      art={
        <>
          <Rays {...MEDALLION} />
          <AnimalMedallion {...MEDALLION} pillar={day} />
        </>
      }
    >
      <Band top={MEDALLION.y - 36} height={80} row>
        <Character character={day.stem} />
        <View style={styles.between} />
        <Character character={day.branch} />
      </Band>
      <Band top={252} height={74}>
        <Words variant="heading" size={34}>
          {animalName(day)}
        </Words>
        <Words variant="heading" size={14} color="quiet">
          {t(`share.chart.mottos.${day.stem}`)}
        </Words>
      </Band>
      <Band top={336} height={26} row>
        {traits.map((trait) => (
          <View key={trait} style={styles.trait}>
            <Words variant="label" size={11} color="primary">
              {trait}
            </Words>
          </View>
        ))}
      </Band>
    </Frame>
  );
}

const styles = StyleSheet.create({
  character: { width: unit(64), marginHorizontal: unit(-6) },
  between: { flex: 1 },
  trait: {
    height: unit(24),
    justifyContent: 'center',
    marginHorizontal: unit(3),
    paddingHorizontal: unit(12),
    borderRadius: unit(12),
    borderWidth: unit(2 / 3),
    borderColor: GOLD,
  },
});
