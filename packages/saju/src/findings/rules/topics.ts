/** What each topic looks at in a chart, and how much each thing weighs there. */
import type { TermId } from '../../terms';
import type { Topic } from '../../types';
import type { Draft } from '../draft';
import type { Survey } from '../survey';
import * as basic from '../words/basic';
import * as career from '../words/career';
import { spouseStarFact } from '../words/facts';
import * as health from '../words/health';
import * as love from '../words/love';
import * as study from '../words/study';
import * as wealth from '../words/wealth';
import { currentCycle, godAt, governingGroup, largestGroup } from './gods';
import { relation, stars } from './marks';
import { patterns, spouseGroup } from './patterns';
import * as self from './self';

/** Files a draft under a term of the topic's own, which also keeps two readings of one character apart. */
function under(term: TermId, draft: Draft | null): Draft | null {
  return draft && { ...draft, id: `${term}-${draft.id}`, terms: [term, ...draft.terms] };
}

export const RULES: Record<Topic | 'basic', (survey: Survey, year: number) => (Draft | null)[]> = {
  basic: (survey) => [
    self.dayMaster(survey, 100, basic.TEMPERAMENTS),
    self.structure(survey, 95, basic.CALLINGS),
    self.strength(survey, 76, basic.WAYS_OF_COPING),
    self.helpfulElement(survey, 75, basic.REMEDIES),
    self.missingElement(survey, 70, basic.LACKS),
    self.plentifulElement(survey, 68, basic.PLENTIES),
    relation(survey, 64, basic.INTERPLAYS),
    ...stars(survey, 62, basic.GIFTS),
    self.dayStage(survey, 60, basic.INNER_SELVES),
  ],
  wealth: (survey, year) => [
    ...governingGroup(survey, 100, 'money', wealth.MONEY),
    ...patterns(survey, 92, ['strongWithMoney', 'weakWithMoney', 'peersShareMoney']),
    self.structure(survey, 90, wealth.EARNING),
    self.dayMaster(survey, 86, wealth.SPENDING),
    ...patterns(survey, 84, ['talentFeedsMoney', 'storehouse']),
    currentCycle(survey, 80, year, wealth.DECADES),
    ...stars(survey, 64, wealth.STARS),
    self.helpfulElement(survey, 60, wealth.HABITS),
    self.strength(survey, 50, wealth.CAPACITIES),
  ],
  love: (survey, year) => [
    under('spousePalace', godAt(survey, 100, survey.dayBranch, love.HOMES)),
    ...governingGroup(survey, 95, spouseGroup(survey), love.PARTNERS, spouseStarFact).map((draft) =>
      under('spouseStar', draft),
    ),
    self.dayMaster(survey, 85, love.AFFECTION),
    relation(survey, 76, love.PALACE_RELATIONS, 'day'),
    ...stars(survey, 70, love.STARS),
    ...patterns(survey, 74, ['mixedSpouseStars']),
    currentCycle(survey, 73, year, love.DECADES),
    self.helpfulElement(survey, 60, love.MATCHES),
    self.strength(survey, 50, love.GIVE_AND_TAKE),
  ],
  career: (survey, year) => [
    self.structure(survey, 100, career.FIELDS),
    ...governingGroup(survey, 95, 'officers', career.OFFICE),
    self.dayMaster(survey, 90, career.ROLES),
    ...patterns(survey, 88, ['dutyFeedsLearning', 'craftTamesPressure', 'moneyFeedsDuty', 'witMeetsRules']),
    currentCycle(survey, 79, year, career.DECADES),
    ...stars(survey, 66, career.STARS),
    relation(survey, 62, career.WORKPLACE_RELATIONS, 'month'),
    self.strength(survey, 60, career.SETTINGS),
    self.helpfulElement(survey, 55, career.CULTURES),
  ],
  health: (survey) => [
    self.season(survey, 100, health.CLIMATES),
    self.plentifulElement(survey, 88, health.PLENTIES),
    self.missingElement(survey, 86, health.LACKS),
    self.dayMaster(survey, 87, health.SIGNALS),
    self.strength(survey, 80, health.STAMINA),
    self.helpfulElement(survey, 78, health.RESTS),
    largestGroup(survey, 70, health.STRAINS),
    relation(survey, 58, health.RHYTHMS, 'day'),
    ...stars(survey, 55, health.STARS),
    self.structure(survey, 50, health.HABITS),
  ],
  study: (survey, year) => [
    ...governingGroup(survey, 100, 'resources', study.LEARNING),
    ...patterns(survey, 92, ['woodLightsFire', 'metalClearsWater', 'witWithLearning', 'moneyCrowdsLearning']),
    self.structure(survey, 90, study.MOTIVES),
    self.dayMaster(survey, 82, study.METHODS),
    ...patterns(survey, 80, ['muchLearning']),
    ...stars(survey, 72, study.STARS),
    currentCycle(survey, 77, year, study.DECADES),
    self.helpfulElement(survey, 60, study.DESKS),
    self.strength(survey, 50, study.PACES),
  ],
};
