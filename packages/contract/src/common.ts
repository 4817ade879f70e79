import { LOCALES } from '@dalmasil/saju/types';
import { z } from 'zod';
import { LIMITS } from './limits';

export const idSchema = z.guid().toLowerCase();
export const instantSchema = z.iso.datetime();
export const dateSchema = z.iso.date();
export const localeSchema = z.enum(LOCALES);
export const localizedSchema = z.record(localeSchema, z.string());

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.maxPageSize).default(LIMITS.pageSize),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<T> {
  items: T[];
  next: string | null;
}

export function pageOf<T>(
  item: z.ZodType<T>,
): z.ZodObject<{ items: z.ZodType<T[]>; next: z.ZodType<string | null> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}
