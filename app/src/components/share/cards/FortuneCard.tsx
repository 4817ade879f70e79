import { DIRECTION_NAMES, LUCKY_COLOR_NAMES } from '@dalmasil/saju/terms';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalized } from '../../../locales';
import { hoursOf } from '../../fortune/fortuneWords';
import type { CardProps } from '../shareable';
import { Band, FiguresBand, HeadlineBand, ScoreBand } from './bands';
import { Frame } from './Frame';
import { MoonPhases, ScoreMedallion } from './medallions';
import { Words } from './Words';

const SCORE = { x: 180, y: 162, radius: 62 };

export function FortuneCard({ facts: { name, fortune }, personal }: CardProps<'fortune'>): ReactElement {
  const { t } = useTranslation();
  const localized = useLocalized();
  const { scope, date, score, headline, luckyColor, luckyDirection, goodHours } = fortune;

  return (
    <Frame
      title={personal ? t('share.fortune.named', { name }) : t('share.fortune.unnamed')}
      art={
        <>
          <ScoreMedallion {...SCORE} score={score} />
          <MoonPhases {...SCORE} />
        </>
      }
    >
      <Band top={56} height={18}>
        <Words size={10.5} color="quiet">
          {dayjs(date).format(t(`fortune.formats.${scope === 'day' ? 'dayOfYear' : 'month'}`))}
        </Words>
      </Band>
      <ScoreBand {...SCORE} score={score} />
      <HeadlineBand>{localized(headline)}</HeadlineBand>
      <FiguresBand
        figures={[
          { name: t('fortune.charms.color'), value: localized(LUCKY_COLOR_NAMES[luckyColor]) },
          { name: t('fortune.charms.direction'), value: localized(DIRECTION_NAMES[luckyDirection]) },
          ...goodHours.slice(0, 1).map((best) => ({ name: t('fortune.charms.hours'), value: hoursOf(best) })),
        ]}
      />
    </Frame>
  );
}
