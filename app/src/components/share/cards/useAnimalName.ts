import { elementOf, ZODIAC_NAMES } from '@dalmasil/saju/terms';
import type { Pillar } from '@dalmasil/saju/types';
import { useTranslation } from 'react-i18next';
import { useLocalized } from '../../../locales';

/** A pillar's everyday name: 庚辰 is 하얀 용, or Metal Dragon. */
export function useAnimalName(): (pillar: Pillar) => string {
  const { t } = useTranslation();
  const localized = useLocalized();
  return (pillar) =>
    t('share.chart.title', {
      kind: t(`share.chart.kinds.${elementOf(pillar.stem)}`),
      animal: localized(ZODIAC_NAMES[pillar.branch]),
    });
}
