import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

// PostgreSQL stores neither NUL nor a lone surrogate, and the other controls show as nothing.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\u0000-\u0008\u000B-\u001F\u007F\u200B\u202A-\u202E\u2066-\u2069\uFEFF\uD800-\uDFFF]/gu;

/** Text as it is stored: composed Hangul, plain line breaks, nothing unprintable, no outer spaces. */
export function cleanText(typed: string): string {
  return typed.replace(/\r\n?/g, '\n').replace(UNPRINTABLE, '').normalize('NFC').trim();
}

/** Counts as a person does: a family emoji or a decomposed 한 is one character. */
export function countCharacters(typed: string): number {
  return countGraphemes(cleanText(typed));
}

/** The longest emoji sequences take 15 UTF-16 units. More than that is a pile of combining marks. */
const UNITS_PER_CHARACTER = 16;

export function typedText(maxCharacters: number): z.ZodString {
  return z
    .string()
    .max(maxCharacters * UNITS_PER_CHARACTER, { abort: true })
    .overwrite(cleanText)
    .min(1, 'must not be empty')
    .refine((text) => countGraphemes(text) <= maxCharacters, `must be ${maxCharacters} characters or fewer`);
}
