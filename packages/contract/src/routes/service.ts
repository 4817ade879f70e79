import { z } from 'zod';
import { storeSchema } from './rights';
import type { Route } from './route';

const configSchema = z.object({
  ads: z.boolean(),
  purchases: z.array(storeSchema).describe('The stores whose purchases the server can verify.'),
  modelProvider: z.object({
    name: z.string().nullable(),
    country: z.string().nullable(),
    retention: z.string().nullable(),
  }),
  publicUrl: z.url(),
  supportEmail: z.string().nullable(),
  minimumAppVersion: z.string().nullable(),
  storeUrls: z.object({ ios: z.url().nullable(), android: z.url().nullable() }),
});
export type Config = z.output<typeof configSchema>;

export const serviceRoutes = {
  health: {
    method: 'get',
    path: '/health',
    summary: 'Answers 200 when the server can work',
    access: 'public',
    answer: z.object({ status: z.literal('ok') }),
  },
  config: {
    method: 'get',
    path: '/config',
    summary: 'What is switched on, and who provides the model',
    access: 'public',
    answer: configSchema,
  },
} as const satisfies Record<string, Route>;
