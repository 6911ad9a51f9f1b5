/** Text kept on the device. One `write` is whole or absent after a crash; nothing is promised across keys. */
export interface DeviceStorage {
  read(key: string): Promise<string | null>;
  /** In the order of `keys`. */
  readMany(keys: readonly string[]): Promise<(string | null)[]>;
  write(key: string, value: string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}
