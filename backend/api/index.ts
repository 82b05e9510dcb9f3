import type { Route } from '../core/http/route';
import { accountRoutes } from './accounts';
import { authRoutes, demoSignInRoute } from './auth';
import { bookingRoutes } from './bookings';
import { contactRoutes } from './contact';
import { documentRoutes } from './documents';
import { eventRoutes } from './events';
import { fileRoutes } from './files';
import { invoiceRoutes } from './invoices';
import { meRoutes } from './me';
import { memberRoutes } from './members';
import { postRoutes } from './posts';
import { propertyRoutes } from './properties';
import { resourceRoutes } from './resources';
import { signatureRoutes } from './signatures';
import { statusRoutes } from './status';

/** The route table. Nothing is served under `/api` that is not in it. */
export const routesFor = (demo: boolean): Route[] => [
  ...statusRoutes(demo),
  ...authRoutes,
  ...(demo ? [demoSignInRoute] : []),
  ...meRoutes,
  ...propertyRoutes,
  ...memberRoutes,
  ...fileRoutes,
  ...resourceRoutes,
  ...bookingRoutes,
  ...invoiceRoutes,
  ...documentRoutes,
  ...signatureRoutes,
  ...postRoutes,
  ...eventRoutes,
  ...contactRoutes,
  ...accountRoutes,
];
