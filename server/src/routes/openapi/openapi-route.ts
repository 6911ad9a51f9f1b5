import { sendJsonText } from '../../middleware/answer';
import { openRoute, type Route } from '../route';

/** Takes the list lazily, because it is a part of that list. */
export function openApiRoute(allRoutes: () => readonly Route[]): Route {
  const written = new Map<string, string>();
  return openRoute({
    method: 'GET',
    path: '/openapi.json',
    summary: 'Read this description of the API',
    async handle({ res, services: { settings } }) {
      // Few servers are ever asked, so the generator is loaded only then.
      const { describeApi } = await import('./document');
      const { publicUrl } = settings;
      const json = written.get(publicUrl) ?? JSON.stringify(describeApi(allRoutes(), publicUrl));
      written.set(publicUrl, json);
      sendJsonText(res, 200, json);
    },
  });
}
