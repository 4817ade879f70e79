import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { LIFE_STAGES, TEN_GODS, computeChart, computePillars } from '..';

const TODAY = '2027-01-01';
const GOD_NAMES = '비견 겁재 식신 상관 편재 정재 편관 정관 편인 정인'.split(' ');
const STAGE_NAMES = '장생 목욕 관대 건록 제왕 쇠 병 사 묘 절 태 양'.split(' ');

function vectors(name) {
  const lines = readFileSync(new URL(`../../test/vectors/${name}.jsonl`, import.meta.url), 'utf8');
  return lines
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

const hanja = (pillar) => pillar && pillar.stem + pillar.branch;
const godName = (god) => (god === 'dayMaster' ? '일간' : GOD_NAMES[TEN_GODS.indexOf(god)]);
const mapValues = (record, change) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, value && change(value)]));

function written(birth) {
  const { solarDate, elements, ...pillars } = computePillars(birth, TODAY);
  return { solarDate, elements, ...mapValues(pillars, hanja) };
}

describe('the reference vectors', () => {
  it.each(vectors('pillars'))('$id', ({ input, expect: expected }) => {
    if (expected.error)
      expect(() => written(input)).toThrow(expect.objectContaining({ reason: expected.error }));
    else expect(written(input)).toEqual(expected);
  });

  it.each(vectors('chart-depth'))('$id', ({ input, expect: expected }) => {
    const { tenGods, lifeStages, voidBranches, luck } = computeChart(input, TODAY);
    expect({
      ...written(input),
      tenGods: mapValues(tenGods, (gods) => mapValues(gods, godName)),
      lifeStages: mapValues(lifeStages, (stage) => STAGE_NAMES[LIFE_STAGES.indexOf(stage)]),
      voidBranches,
      luck: {
        direction: luck.direction,
        startAge: luck.startAge,
        pillars: luck.cycles.slice(0, 8).map(hanja),
      },
    }).toEqual(expected);
  });
});
