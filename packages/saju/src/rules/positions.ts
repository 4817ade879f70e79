import type { ByPosition, Pillar, Position } from '../types';
import { orderOf } from './characters';

/** A pillar with its characters' places in STEMS and BRANCHES, by which the rules' tables are read. */
export interface NumberedPillar extends Pillar {
  stemOrder: number;
  branchOrder: number;
}

export interface PlacedPillar extends NumberedPillar {
  position: Position;
}

export function numbered({ stem, branch }: Pillar): NumberedPillar {
  return { stem, branch, stemOrder: orderOf(stem), branchOrder: orderOf(branch) };
}

function placed({ stem, branch }: Pillar, position: Position): PlacedPillar {
  return { stem, branch, stemOrder: orderOf(stem), branchOrder: orderOf(branch), position };
}

/** A chart's three or four pillars as a list, year first. */
export function placedPillars({ year, month, day, hour }: ByPosition<Pillar>): PlacedPillar[] {
  if (!hour) return [placed(year, 'year'), placed(month, 'month'), placed(day, 'day')];
  return [placed(year, 'year'), placed(month, 'month'), placed(day, 'day'), placed(hour, 'hour')];
}
