import { sameValue } from '@racetrack/domain';
import { coalesced } from '@/utils/in-turn';
import type { DeviceStorage } from './device/storage-types';
import { readJson, writeJson } from './device/stored-json';
import { storageKeys } from './storage-keys';

type Fields = Record<string, unknown>;

/** The changed fields of one half-filled form. Storage failures pass, because the form itself still holds them. */
export class FormDraft {
  private readonly key: string;
  private reading: Promise<unknown> = Promise.resolve();
  private current: () => Fields = () => ({});

  constructor(
    private readonly storage: DeviceStorage,
    userId: string,
    name: string,
  ) {
    this.key = storageKeys(userId).drafts + name;
  }

  /** Hands the stored fields to `restore`. Nothing is written until it has run. */
  read(restore: (fields: Fields) => void): void {
    this.reading = readJson<Fields>(this.storage, this.key).then(
      (fields) => restore(fields ?? {}),
      () => {},
    );
  }

  /** Stores the fields at once, since the app may be ended at any moment. */
  keep(current: () => Fields): void {
    this.current = current;
    void this.store();
  }

  clear(): void {
    this.keep(() => ({}));
  }

  private readonly store = coalesced(async () => {
    await this.reading;
    const fields = this.current();
    const isEmpty = Object.keys(fields).length === 0;
    await (isEmpty ? this.storage.remove([this.key]) : writeJson(this.storage, this.key, fields)).catch(
      () => {},
    );
  });
}

export function changedValues(defaults: Fields, values: Fields): Fields {
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => !sameValue(defaults[field], value)),
  );
}

/**
 * What a draft holds: the changed fields, and with them `circumstances`. Those are fields that fill themselves in, such
 * as the time and place. They belong to what was typed, so they are kept with it even if unchanged, and never alone.
 */
export function draftValues(defaults: Fields, values: Fields, circumstances: readonly string[]): Fields {
  const changed = changedValues(defaults, values);
  if (Object.keys(changed).every((field) => circumstances.includes(field))) return {};
  return { ...changed, ...Object.fromEntries(circumstances.map((field) => [field, values[field]])) };
}
