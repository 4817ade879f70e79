import type { ByPosition, Pillar, Position } from '../types';

export interface PlacedPillar extends Pillar {
  position: Position;
}

function placed({ stem, branch }: Pillar, position: Position): PlacedPillar {
  return { stem, branch, position };
}

/** A chart's three or four pillars as a list, year first. */
export function placedPillars({ year, month, day, hour }: ByPosition<Pillar>): PlacedPillar[] {
  if (!hour) return [placed(year, 'year'), placed(month, 'month'), placed(day, 'day')];
  return [placed(year, 'year'), placed(month, 'month'), placed(day, 'day'), placed(hour, 'hour')];
}

export function mapPillars<T>(
  { year, month, day, hour }: ByPosition<Pillar>,
  read: (pillar: Pillar) => T,
): ByPosition<T> {
  return { year: read(year), month: read(month), day: read(day), hour: hour && read(hour) };
}
