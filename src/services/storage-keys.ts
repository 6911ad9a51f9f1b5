/** The prefixes of all that is stored for one user. Nothing of theirs lies outside these. */
export function storageKeys(userId: string) {
  return {
    outbox: `outbox/${userId}/`,
    circuitList: `circuits/${userId}/`,
    replicas: `replica/${userId}/`,
    routes: `route/${userId}/`,
    assetFilters: `filter/${userId}/`,
    captures: `capture/${userId}/`,
    drafts: `draft/${userId}/`,
  };
}
