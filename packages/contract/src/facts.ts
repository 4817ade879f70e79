import * as saju from '@dalmasil/saju/types';
import { z } from 'zod';
import { chartSchema, fourPillarsSchema, pillarSchema, timeReadingSchema } from './chart';
import { dateSchema, idSchema, localizedSchema } from './common';

const position = z.enum(saju.POSITIONS);
const tone = z.enum(saju.TONES);
const score = z.int().min(0).max(100);

export const findingSchema = z
  .object({
    id: z.string(),
    label: localizedSchema,
    text: localizedSchema,
    tone,
    evidence: z.array(
      z.object({ position, part: z.enum(['stem', 'branch']), person: z.literal([0, 1]).optional() }),
    ),
    terms: z.array(z.string()),
    timing: z
      .object({
        goodMonths: z.array(z.string()),
        hardMonths: z.array(z.string()),
        goodYears: z.array(z.int()),
        hardYears: z.array(z.int()),
      })
      .nullable(),
  })
  .meta({ id: 'Finding' }) satisfies z.ZodType<saju.Finding>;

const compatibilitySchema = z.object({
  score,
  headline: localizedSchema,
  parts: z.record(z.enum(saju.COMPATIBILITY_PARTS), score),
  links: z.array(
    z.object({
      kind: z.enum(saju.RELATION_KINDS),
      from: position,
      to: position,
      tone,
      label: localizedSchema,
    }),
  ),
  findings: z.array(findingSchema),
}) satisfies z.ZodType<saju.Compatibility>;

const fortuneSchema = z.object({
  scope: z.enum(saju.FORTUNE_SCOPES),
  date: dateSchema,
  pillar: pillarSchema,
  score,
  headline: localizedSchema,
  guidance: localizedSchema,
  reasons: z.array(findingSchema),
  luckyColor: z.enum(saju.LUCKY_COLORS),
  luckyDirection: z.enum(saju.DIRECTIONS),
  goodHours: z.array(z.enum(saju.BRANCHES)),
  days: z.array(z.object({ date: dateSchema, score })),
  bestDays: z.array(dateSchema),
}) satisfies z.ZodType<saju.Fortune>;

export const fortuneEntrySchema = fortuneSchema.extend({
  userId: idSchema,
  profileId: idSchema,
  advice: z.string().describe("The guidance in the user's language."),
});
export type FortuneEntry = z.output<typeof fortuneEntrySchema>;

export const tarotDrawSchema = z.object({
  question: z.string(),
  spreadId: z.string(),
  cards: z.array(z.object({ cardId: z.int().min(0).max(77), reversed: z.boolean(), position: z.int() })),
});
export type TarotDraw = z.output<typeof tarotDrawSchema>;

const personSchema = z.object({ name: z.string(), pillars: fourPillarsSchema });
export type Person = z.output<typeof personSchema>;

/** What a consultation is about, as it stood when the consultation began. */
export const factsSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('saju'),
    name: z.string(),
    chart: chartSchema,
    timeReading: timeReadingSchema,
    headline: localizedSchema,
    findings: z.array(findingSchema),
  }),
  z.object({
    kind: z.literal('compatibility'),
    people: z.tuple([personSchema, personSchema]),
    compatibility: compatibilitySchema,
  }),
  tarotDrawSchema.extend({ kind: z.literal('tarot') }),
  z.object({ kind: z.literal('face') }),
  z.object({ kind: z.literal('fortune'), name: z.string(), chart: chartSchema, fortune: fortuneSchema }),
]);
export type Facts = z.output<typeof factsSchema>;
export type FactsOf<Kind extends Facts['kind']> = Extract<Facts, { kind: Kind }>;
