import { assetRoutes } from './assets';
import { authRoutes } from './auth';
import { circuitRoutes } from './circuits';
import { commandRoutes } from './commands';
import { healthRoute } from './health';
import { historyRoutes } from './history';
import { mediaRoutes } from './media';
import { openApiRoute } from './openapi/openapi-route';
import { passkeyRoutes } from './passkeys';
import { recordRoutes } from './records';
import { gripRoutes } from './grip';
import { outlineRoute } from './outline';
import { registerRoutes } from './register';
import { reportRoutes } from './reports';
import type { Route } from './route';

/** Every HTTP route. The router, the API's description and the access test are all made from this list. */
export const ALL_ROUTES: readonly Route[] = [
  healthRoute,
  openApiRoute(() => ALL_ROUTES),
  ...authRoutes,
  ...passkeyRoutes,
  ...circuitRoutes,
  outlineRoute,
  ...assetRoutes,
  ...registerRoutes,
  ...gripRoutes,
  ...reportRoutes,
  ...recordRoutes,
  ...commandRoutes,
  ...mediaRoutes,
  ...historyRoutes,
];
