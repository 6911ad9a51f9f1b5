type Query = Record<string, string | number | null | undefined>;

function withQuery(path: string, query: Query = {}): string {
  const pairs = Object.entries(query).flatMap(([key, value]) =>
    value === null || value === undefined ? [] : [`${key}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

/** Unsent work of every circuit, those that the user has lost access to included. */
export const WAITING_PATH = '/waiting';

/** Every screen of one circuit. App paths are singular, so that they never meet the API's plural ones. */
export function circuitPaths(circuitId: string) {
  const home = `/circuit/${circuitId}`;
  return {
    home: (filter?: Query) => withQuery(home, filter),
    walks: `${home}/walks`,
    actions: `${home}/actions`,
    incidents: `${home}/incidents`,
    grip: `${home}/grip`,
    members: `${home}/members`,
    sectors: `${home}/sectors`,
    settings: `${home}/settings`,
    outline: `${home}/outline`,
    registerImport: `${home}/import`,
    reports: `${home}/export`,
    waiting: `${home}/waiting`,
    newAsset: `${home}/asset/new`,
    placeAssets: `${home}/asset/place`,
    asset: (id: string) => `${home}/asset/${id}`,
    editAsset: (id: string) => `${home}/asset/edit/${id}`,
    assetHistory: (id: string) => `${home}/asset/history/${id}`,
    finding: (id: string) => `${home}/finding/${id}`,
    /** `source` prefills the form: `findingId`, `assetId`, `incidentId`, or `surveyId` with `startM` and `endM`. */
    newAction: (source?: Query) => withQuery(`${home}/action/new`, source),
    action: (id: string) => `${home}/action/${id}`,
    editAction: (id: string) => `${home}/action/edit/${id}`,
    walk: (id: string) => `${home}/walk/${id}`,
    newIncident: `${home}/incident/new`,
    incident: (id: string) => `${home}/incident/${id}`,
    editIncident: (id: string) => `${home}/incident/edit/${id}`,
    incidentAnalysis: `${home}/incident/analysis`,
    newSurvey: `${home}/survey/new`,
    survey: (id: string) => `${home}/survey/${id}`,
    media: (id: string) => `${home}/media/${id}`,
  };
}
