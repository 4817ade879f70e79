import {
  BRANCHES,
  type Branch,
  ELEMENTS,
  type Element,
  LIFE_STAGES,
  type LifeStage,
  STEMS,
  type Stem,
  TEN_GODS,
  type TenGod,
} from '../types';
import { BIRTH_BRANCHES, HIDDEN_STEMS } from './tables';

const FIRST_CODE = '丁'.charCodeAt(0);
const LAST_CODE = '酉'.charCodeAt(0);

/** Indexed by character code, since a chart looks characters up a hundred times and a Map is far slower. */
const ORDERS = new Uint8Array(LAST_CODE - FIRST_CODE + 1);
const MAIN_STEMS = new Uint8Array(ORDERS.length);

function slot(character: Stem | Branch): number {
  return character.charCodeAt(0) - FIRST_CODE;
}

STEMS.forEach((stem, order) => {
  ORDERS[slot(stem)] = order;
  MAIN_STEMS[slot(stem)] = order;
});
BRANCHES.forEach((branch, order) => {
  const { stems } = HIDDEN_STEMS[branch];
  ORDERS[slot(branch)] = order;
  MAIN_STEMS[slot(branch)] = orderOf(stems[stems.length - 1]);
});

const HIDDEN_BY_ORDER = BRANCHES.map((branch) => HIDDEN_STEMS[branch].stems);
const BIRTH_ORDERS = BIRTH_BRANCHES.map(orderOf);

/** A character's place in STEMS or BRANCHES. */
export function orderOf(character: Stem | Branch): number {
  return ORDERS[slot(character)];
}

/** The place of a character's element in ELEMENTS. */
export function elementOrderOf(character: Stem | Branch): number {
  return MAIN_STEMS[slot(character)] >> 1;
}

export function elementOf(character: Stem | Branch): Element {
  return ELEMENTS[elementOrderOf(character)];
}

/** By place in the cycle. For their ten gods, 子午巳亥 take the other polarity, that of their main stems. */
export function isYang(character: Stem | Branch): boolean {
  return orderOf(character) % 2 === 0;
}

/** The main stem comes last. */
export function hiddenStemsOf(branch: Branch): Stem[] {
  return HIDDEN_BY_ORDER[orderOf(branch)].slice();
}

/** A branch goes by its main hidden stem. */
export function tenGodOf(dayMaster: Stem, character: Stem | Branch): TenGod {
  const own = orderOf(dayMaster);
  const other = MAIN_STEMS[slot(character)];
  const steps = ((other >> 1) - (own >> 1) + 5) % 5;
  const polarityDiffers = (own + other) % 2;
  return TEN_GODS[steps * 2 + polarityDiffers];
}

export function lifeStageOf(stem: Stem, branch: Branch): LifeStage {
  const order = orderOf(stem);
  const steps = orderOf(branch) - BIRTH_ORDERS[order];
  return LIFE_STAGES[(order % 2 === 0 ? 12 + steps : 12 - steps) % 12];
}
