import { type Config, routes, type Store } from '@dalmasil/contract';
import type { Api } from '../platform/api';
import type { Platform } from '../platform/platform';
import type { Commerce } from '../rights/commerce';
import { openApiDocument } from './openApi';

export function serveService(api: Api, { db, settings, publicUrl }: Platform, commerce: Commerce): void {
  const config: Config = {
    ads: commerce.ads !== null,
    purchases: (Object.keys(commerce.stores) as Store[]).filter((store) => commerce.stores[store]),
    modelProvider: {
      name: settings.MODEL_PROVIDER_NAME ?? null,
      country: settings.MODEL_PROVIDER_COUNTRY ?? null,
      retention: settings.MODEL_PROVIDER_RETENTION ?? null,
    },
    publicUrl,
    supportEmail: settings.SUPPORT_EMAIL ?? null,
    minimumAppVersion: settings.MINIMUM_APP_VERSION ?? null,
    storeUrls: { ios: settings.IOS_STORE_URL ?? null, android: settings.ANDROID_STORE_URL ?? null },
  };
  let document: object | undefined;

  api.serve(routes.config, () => config);
  api.serve(routes.health, async () => {
    await db.query('select');
    return { status: 'ok' as const };
  });
  api.router.get('/openapi.json', (_req, res) => res.json((document ??= openApiDocument(publicUrl))));
}
