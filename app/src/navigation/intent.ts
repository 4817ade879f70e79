import { fortunePeriodSchema, idSchema, namedBirthSchema, tellerIdSchema } from '@dalmasil/contract';
import { z } from 'zod';

const choices = z.object({ profileId: idSchema.optional(), tellerId: tellerIdSchema.optional() });

const intentSchema = z.discriminatedUnion('kind', [
  choices.extend({ kind: z.literal('saju') }),
  choices.extend({
    kind: z.literal('compatSolo'),
    /** A saved profile's id, or a birth as it was typed. */
    partner: z.union([idSchema, namedBirthSchema]).optional(),
  }),
  choices.extend({ kind: z.literal('compatRoom') }),
  choices.extend({ kind: z.literal('tarot') }),
  choices.extend({ kind: z.literal('face') }),
  choices.extend({ kind: z.literal('fortune'), ...fortunePeriodSchema.shape }),
  choices.extend({ kind: z.literal('join'), token: z.string() }),
]);

/** What the user set out to do, with the choices made so far. It travels in route params. */
export type Intent = z.output<typeof intentSchema>;

/** A typed birth stays out of the address bar, so after a reload it is asked for again. */
export function intentToLink(intent: Intent): string {
  return JSON.stringify(intent, (key, value) =>
    key === 'partner' && typeof value === 'object' ? undefined : value,
  );
}

export function intentFromLink(text: string): Intent {
  try {
    return intentSchema.parse(JSON.parse(text));
  } catch {
    return { kind: 'saju' };
  }
}
