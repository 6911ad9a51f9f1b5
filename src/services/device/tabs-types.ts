/** The other copies of the app that share this device's storage: a browser's tabs. */
export interface Tabs {
  /** Runs `work` while no other tab runs work of that name. */
  exclusive<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** Tells the other tabs that the storage entry under `key` has changed. */
  announce(key: string): void;
  onAnnounced(listener: (key: string) => void): () => void;
}
