import { openRoute, type Route } from './route';

export const healthRoute: Route = openRoute({
  method: 'GET',
  path: '/health',
  summary: 'Answers 200 when the database does',
  async handle({ services }) {
    await services.db.selectFrom('circuits').select('id').limit(1).execute();
    return { status: 'ok' };
  },
});
