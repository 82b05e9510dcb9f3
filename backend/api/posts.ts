import type { Route } from '../core/http/route';

export const postRoutes: Route[] = [];
