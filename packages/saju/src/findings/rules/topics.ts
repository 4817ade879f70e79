import type { Draft } from '../draft';
import type { Survey } from '../survey';
import * as basic from '../words/basic';
import { relation, stars } from './marks';
import * as self from './self';

export function basicDrafts(survey: Survey): (Draft | null)[] {
  return [
    self.dayMaster(survey, 100, basic.TEMPERAMENTS),
    self.structure(survey, 95, basic.CALLINGS),
    self.strength(survey, 76, basic.WAYS_OF_COPING),
    self.helpfulElement(survey, 75, basic.REMEDIES),
    self.plentifulElement(survey, 68, basic.PLENTIES),
    self.missingElement(survey, 70, basic.LACKS),
    self.lifeStage(survey, 60, 'day', basic.INNER_SELVES),
    relation(survey, 64, basic.INTERPLAYS),
    ...stars(survey, 62, basic.GIFTS),
  ];
}
