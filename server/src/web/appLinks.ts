import type { Api } from '../platform/api';
import type { Settings } from '../platform/settings';

/** The two files through which iOS and Android let invite links open the installed app. */
export function serveAppLinks({ router }: Api, settings: Settings): void {
  const { IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS } = settings;
  if (IOS_APP_ID) {
    const details = [{ appIDs: [IOS_APP_ID], components: [{ '/': '/join/*' }] }];
    router.get('/.well-known/apple-app-site-association', (_req, res) => res.json({ applinks: { details } }));
  }
  if (ANDROID_PACKAGE && ANDROID_CERT_FINGERPRINTS) {
    const target = {
      namespace: 'android_app',
      package_name: ANDROID_PACKAGE,
      sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS.split(',').map((print) =>
        print.trim().toUpperCase(),
      ),
    };
    router.get('/.well-known/assetlinks.json', (_req, res) =>
      res.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]),
    );
  }
}
