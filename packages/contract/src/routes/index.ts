import { accountRoutes } from './accounts';
import { consultationRoutes } from './consultations';
import { profileRoutes } from './profiles';
import { rightsRoutes } from './rights';
import { roomRoutes } from './rooms';
import { serviceRoutes } from './service';

export * from './accounts';
export * from './consultations';
export * from './profiles';
export * from './rights';
export * from './rooms';
export * from './route';
export * from './service';

/** The whole API. The server's handlers, the app's calls and the OpenAPI document all come from it. */
export const routes = {
  ...serviceRoutes,
  ...accountRoutes,
  ...profileRoutes,
  ...consultationRoutes,
  ...roomRoutes,
  ...rightsRoutes,
};
