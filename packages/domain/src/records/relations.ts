import { foldText } from '../text';
import type { Entity, RecordOf } from './types';

function index<E extends Entity>(entity: E, keyOf: (record: RecordOf[E]) => string | null) {
  return { entity, keyOf };
}

/** The look-ups that commands and screens need, each answered without a scan. */
export const RELATIONS = {
  membersByUser: index('member', (member) => member.userId),
  /** The key is the code after `foldText`. */
  assetsByCode: index('asset', (asset) => foldText(asset.code)),
  entriesOfAsset: index('conditionEntry', (entry) => entry.assetId),
  editsOfAsset: index('assetEdit', (edit) => edit.assetId),
  findingsOfAsset: index('finding', (finding) => finding.assetId),
  findingsOfWalk: index('finding', (finding) => finding.walkId),
  findingsOfIncident: index('finding', (finding) => finding.incidentId),
  actionsOfAsset: index('action', (action) => action.assetId),
  actionsOfFinding: index('action', (action) => action.findingId),
  actionsOfOrigin: index('action', (action) => action.originId),
  legsOfWalk: index('routeLeg', (leg) => leg.walkId),
  checksOfWalk: index('sectorCheck', (check) => check.walkId),
};

export type Relation = keyof typeof RELATIONS;
export type Related<R extends Relation> = RecordOf[(typeof RELATIONS)[R]['entity']];
