import { koreaDay, routes } from '@dalmasil/contract';
import { computePillars } from '@dalmasil/saju';
import type { Api } from '../platform/api';
import type { Platform } from '../platform/platform';
import { createProfile, deleteProfile, readProfiles, updateProfile } from './profiles';

export function serveProfiles(api: Api, platform: Platform): void {
  api.serve(routes.computePillars, ({ body }) => computePillars(body, koreaDay(platform.now())));
  api.serve(routes.listProfiles, async ({ caller }) => ({
    items: await readProfiles(platform, caller.id),
    next: null,
  }));
  api.serve(routes.createProfile, ({ caller, body }) => createProfile(platform, caller.id, body));
  api.serve(routes.updateProfile, ({ caller, params, body }) =>
    updateProfile(platform, caller.id, params.id, body),
  );
  api.serve(routes.deleteProfile, ({ caller, params }) => deleteProfile(platform.db, caller.id, params.id));
}
