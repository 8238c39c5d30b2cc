import type { SocketHub } from '../realtime/socket-hub';
import type { Deps } from '../services/deps';
import { registerAccountRoutes } from './account-routes';
import type { Api } from './api';
import { registerBearerCheck, registerCallerLookup } from './bearer-check';
import { registerGroupRoutes } from './group-routes';
import { registerGroupSessionRoutes } from './group-session-routes';
import { registerJointPlayRoutes } from './joint-play-routes';
import { registerMemberRoutes } from './member-routes';
import { registerMetaRoutes } from './meta-routes';
import { registerPlanRoutes } from './plan-routes';
import { registerRateLimits } from './rate-limits';
import { registerSocketRoute } from './socket-route';
import { registerSyncRoutes } from './sync-routes';
import { registerTemplateRoutes } from './template-routes';

export const registerApiRoutes = async (
  api: Api,
  deps: Deps,
  hub: SocketHub,
  heartbeatMs: number
): Promise<void> => {
  registerCallerLookup(api, deps);
  // Development mode has one local caller, playing many users.
  if (deps.mode === 'production') await registerRateLimits(api);
  registerBearerCheck(api);

  await registerMetaRoutes(api, deps);
  registerAccountRoutes(api, deps);
  registerPlanRoutes(api, deps);
  registerGroupRoutes(api, deps);
  registerMemberRoutes(api, deps);
  registerSyncRoutes(api, deps);
  registerGroupSessionRoutes(api, deps);
  registerJointPlayRoutes(api, deps);
  registerTemplateRoutes(api, deps);
  registerSocketRoute(api, hub, heartbeatMs);
};
