import { RecordStore, type RecordEvent } from '@racetrack/domain';
import type { Archive, Batch, Position } from './archive';

/** The records that the server has confirmed up to one position, and those of them that are not stored yet. */
export class Copy {
  private unsaved: Batch;
  private savedWhole: boolean;

  constructor(
    public position: Position,
    readonly records = new RecordStore(),
    /** The cursor that the device's storage is known to hold. */
    public storedCursor = 0,
  ) {
    this.unsaved = { from: storedCursor, updates: [], replaced: 0 };
    this.savedWhole = position.whole;
    // Asking starts the index, which then grows as the history arrives and not when the first asset is opened.
    records.related('entriesOfAsset', '');
  }

  advance(events: readonly RecordEvent[], position: Position): void {
    for (const { entity, id, change: record } of events) {
      if (this.records.get(entity, id)) this.unsaved.replaced += 1;
      this.records.set(entity, id, record);
      this.unsaved.updates.push({ entity, id, record });
    }
    this.position = position;
  }

  /** One call at a time. After a failure, the next call stores what this one did not. */
  async saveTo(archive: Archive): Promise<void> {
    const { unsaved: batch, position } = this;
    if (batch.from === position.cursor && position.whole === this.savedWhole) return;
    this.unsaved = { from: position.cursor, updates: [], replaced: 0 };
    try {
      if (await archive.append(batch, position)) this.storedCursor = position.cursor;
      this.savedWhole = position.whole;
    } catch (error) {
      const { updates, replaced } = this.unsaved;
      this.unsaved = {
        ...batch,
        updates: batch.updates.concat(updates),
        replaced: batch.replaced + replaced,
      };
      await archive.tidy();
      throw error;
    }
  }
}
