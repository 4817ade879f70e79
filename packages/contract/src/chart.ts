import * as saju from '@dalmasil/saju/types';
import { z } from 'zod';
import { dateSchema } from './common';

export const birthSchema = z.object({
  birthDate: z.string().max(40).describe('YYYY-MM-DD, or as people type it: 19900515, 1990년 5월 15일.'),
  calendar: z.enum(saju.CALENDARS),
  birthTime: z.string().max(40).nullable().default(null).describe('HH:mm, or as typed. Null when unknown.'),
  gender: z.enum(saju.GENDERS),
  timeMode: z.enum(saju.TIME_MODES).optional(),
  dayBoundary: z.enum(saju.DAY_BOUNDARIES).optional(),
  timeZone: z.string().max(64).optional().describe('An IANA zone, for a birth abroad.'),
  longitude: z.number().min(-180).max(180).optional().describe('Degrees east, for timeMode "solar".'),
}) satisfies z.ZodType<saju.Birth>;

const stem = z.enum(saju.STEMS);
const branch = z.enum(saju.BRANCHES);
const element = z.enum(saju.ELEMENTS);
const position = z.enum(saju.POSITIONS);
const tenGod = z.enum(saju.TEN_GODS);

function byPosition<T extends z.ZodType>(
  value: T,
): z.ZodObject<{ year: T; month: T; day: T; hour: z.ZodNullable<T> }> {
  return z.object({ year: value, month: value, day: value, hour: value.nullable() });
}

export const pillarSchema = z.object({ stem, branch }).meta({ id: 'Pillar' });

export const fourPillarsSchema = byPosition(pillarSchema).extend({
  elements: z.record(element, z.int()),
}) satisfies z.ZodType<saju.FourPillars>;

export const pillarsSchema = fourPillarsSchema
  .extend({ solarDate: dateSchema })
  .meta({ id: 'Pillars' }) satisfies z.ZodType<saju.Pillars>;

export const chartSchema = fourPillarsSchema
  .extend({
    gender: z.enum(saju.GENDERS),
    tenGods: byPosition(z.object({ stem: z.enum([...saju.TEN_GODS, 'dayMaster']), branch: tenGod })),
    hiddenStems: byPosition(z.array(stem)),
    lifeStages: byPosition(z.enum(saju.LIFE_STAGES)),
    relations: z.array(
      z.object({
        kind: z.enum(saju.RELATION_KINDS),
        positions: z.array(position),
        element: element.nullable(),
      }),
    ),
    voidBranches: z.array(branch),
    stars: z.array(z.object({ star: z.enum(saju.STARS), position })),
    strength: z.object({ level: z.enum(saju.STRENGTHS), score: z.number() }),
    structure: tenGod,
    helpfulElement: element,
    luck: z.object({
      direction: z.enum(['forward', 'backward']),
      startAge: z.int(),
      cycles: z.array(z.object({ stem, branch, startAge: z.int(), startYear: z.int() })),
    }),
  })
  .meta({ id: 'Chart' }) satisfies z.ZodType<saju.Chart>;

export const timeReadingSchema = z.object({
  solarDate: dateSchema,
  lunarDate: z.object({ year: z.int(), month: z.int(), day: z.int(), leap: z.boolean() }),
  enteredTime: z.string().nullable(),
  correctedTime: z.string().nullable(),
  timeMode: z.enum(saju.TIME_MODES),
  dayBoundary: z.enum(saju.DAY_BOUNDARIES),
  timeZone: z.string(),
  alternatives: z.array(z.object({ cause: z.enum(saju.ALTERNATIVE_CAUSES), pillars: fourPillarsSchema })),
}) satisfies z.ZodType<saju.TimeReading>;
