import { isOpenAction } from '../permissions';
import type { Records } from '../records/store';
import type { Action } from '../records/types';

export function openActionsOn(records: Records, assetId: string): Action[] {
  return records.related('actionsOfAsset', assetId).filter(isOpenAction);
}
