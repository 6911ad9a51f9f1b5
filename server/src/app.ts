import compression from 'compression';
import express, { type Express, type Request, type RequestHandler } from 'express';
import type { Services } from './lib/services';
import { sendJsonText } from './middleware/answer';
import { answerErrors, unknownRoute } from './middleware/errors';
import { securityHeaders } from './middleware/security-headers';
import { webApp } from './middleware/web-app';
import { echoWriteKey } from './middleware/write-key';
import { ALL_ROUTES } from './routes/all-routes';
import type { Route } from './routes/route';

const parameterCount = ({ path }: Route): number => path.split(':').length;
const rootOf = (path: string): string => path.split('/')[1] ?? '';

function when(applies: (req: Request) => boolean, handler: RequestHandler): RequestHandler {
  return (req, res, next) => (applies(req) ? handler(req, res, next) : next());
}

export function createApp(services: Services, webDir?: string): Express {
  const { settings, log } = services;
  const app = express();
  app.disable('x-powered-by').disable('etag').set('trust proxy', settings.trustProxy);
  app.use(securityHeaders(settings.publicUrl), compression(), echoWriteKey);

  const serveWebApp = webDir && webApp(webDir);
  // The one path that is both a screen and a route.
  if (serveWebApp)
    app.get(
      '/account',
      when((req) => req.accepts('json', 'html') === 'html', serveWebApp),
    );

  // Fewest parameters first, so that `assets/export` is not taken for an asset's id.
  for (const route of ALL_ROUTES.toSorted((a, b) => parameterCount(a) - parameterCount(b))) {
    app[route.method.toLowerCase() as Lowercase<Route['method']>](route.path, async (req, res) => {
      const answer = await route.serve(req, res, services);
      if (answer !== undefined) sendJsonText(res, route.status ?? 200, JSON.stringify(answer));
    });
  }

  const apiRoots = new Set(ALL_ROUTES.map(({ path }) => rootOf(path)));
  if (serveWebApp) app.use(when((req) => !apiRoots.has(rootOf(req.path)), serveWebApp));
  return app.use(unknownRoute, answerErrors(log));
}
