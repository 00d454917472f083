import { createApiServer, type ApiServer } from './createApiServer';
import { addAuthRoutes } from './routes/auth';
import { addEventRoutes } from './routes/events';
import { addInviteRoutes } from './routes/invites';
import { addNotificationRoutes } from './routes/notifications';
import { addQuizRoutes } from './routes/quiz';
import { addReportRoutes } from './routes/reports';
import { addRewardRoutes } from './routes/rewards';
import { addSupportRoutes } from './routes/support';
import { addTripRoutes } from './routes/trips';
import { addCommunityRoutes } from './routes/community';

export { Refusal, type ApiServer } from './createApiServer';

/** Returns a server whose routes answer as they would for a new account. */
export function createDefaultApiServer(): ApiServer {
  const server = createApiServer();
  addAuthRoutes(server);
  addEventRoutes(server);
  addQuizRoutes(server);
  addReportRoutes(server);
  addRewardRoutes(server);
  addSupportRoutes(server);
  addInviteRoutes(server);
  addNotificationRoutes(server);
  addTripRoutes(server);
  addCommunityRoutes(server);
  return server;
}
