import { accountRoutes } from "./account";
import { authRoutes } from "./auth";
import { companyRoutes } from "./companies";
import { mediaRoutes } from "./media";
import { notificationRoutes } from "./notifications";
import { orderRoutes } from "./orders";
import { passkeyRoutes } from "./passkeys";
import { productRoutes } from "./products";
import { recommendationRoutes } from "./recommendations";
import { teamRoutes } from "./team";

/** Every HTTP route. The server, the app's client and the OpenAPI document all derive from this table. */
export const api = {
  ...accountRoutes,
  ...authRoutes,
  ...companyRoutes,
  ...mediaRoutes,
  ...notificationRoutes,
  ...orderRoutes,
  ...passkeyRoutes,
  ...productRoutes,
  ...recommendationRoutes,
  ...teamRoutes,
};
