import type { input as InputOfSchema } from 'zod';
import { createAction, updateAction } from './actions';
import { archiveAsset, createAsset, restoreAsset, updateAsset } from './assets';
import { changeAssets } from './bulk';
import { createCircuit, updateCircuit } from './circuits';
import { checkAsset, correctEntries, setCondition } from './conditions';
import type { Command, WriteMethod } from './define';
import { reportFinding, updateFinding } from './findings';
import { logIncident, updateIncident } from './incidents';
import { createMedia, deleteMedia, finishUpload } from './media';
import { changeRole, inviteMember, joinCircuit, removeMember } from './members';
import { archiveSector, createSector, reorderSectors, updateSector } from './sectors';
import { moveAction } from './transitions';
import { answerChecklist, deleteWalk, extendRoute, publishWalk, startWalk, updateWalk } from './walks';

/** Every write that needs no file. Outboxes and the audit log store these names, so a name never changes. */
export const commands = {
  'circuit.create': createCircuit,
  'circuit.update': updateCircuit,
  'member.invite': inviteMember,
  'member.changeRole': changeRole,
  'member.remove': removeMember,
  'member.join': joinCircuit,
  'sector.create': createSector,
  'sector.update': updateSector,
  'sector.reorder': reorderSectors,
  'sector.archive': archiveSector,
  'asset.create': createAsset,
  'asset.update': updateAsset,
  'asset.archive': archiveAsset,
  'asset.restore': restoreAsset,
  'asset.bulk': changeAssets,
  'condition.set': setCondition,
  'condition.check': checkAsset,
  'condition.correct': correctEntries,
  'finding.report': reportFinding,
  'finding.update': updateFinding,
  'action.create': createAction,
  'action.update': updateAction,
  'action.move': moveAction,
  'walk.start': startWalk,
  'walk.update': updateWalk,
  'walk.extendRoute': extendRoute,
  'walk.answerChecklist': answerChecklist,
  'walk.publish': publishWalk,
  'walk.delete': deleteWalk,
  'incident.log': logIncident,
  'incident.update': updateIncident,
  'media.create': createMedia,
  'media.finishUpload': finishUpload,
  'media.delete': deleteMedia,
};

export type CommandName = keyof typeof commands;
export type InputOf<Name extends CommandName> = InputOfSchema<(typeof commands)[Name]['input']>;
export type AnswerOf<Name extends CommandName> = ReturnType<(typeof commands)[Name]['run']>;

/** A command whose name is known only at run time, or as a type parameter. */
export function commandNamed<Name extends CommandName>(
  name: Name,
): Command<Command['input'], AnswerOf<Name>> {
  return commands[name] as unknown as Command<Command['input'], AnswerOf<Name>>;
}

export function splitRoute(route: NonNullable<Command['route']>): { method: WriteMethod; path: string } {
  const [method, path] = route.split(' ') as [WriteMethod, string];
  return { method, path };
}

/** The HTTP request that asks the server to run this command. */
export function requestFor(
  name: CommandName,
  circuitId: string,
  input: object,
): { method: WriteMethod; path: string; body: Record<string, unknown> } {
  const { route } = commands[name];
  if (!route) throw new Error(`Only the server starts ${name}.`);
  const { method, path: pattern } = splitRoute(route);
  const body: Record<string, unknown> = { ...input };
  const path = pattern.replace(/:(\w+)/g, (_, parameter: string) => {
    const value = parameter === 'circuitId' ? circuitId : body[parameter];
    delete body[parameter];
    return encodeURIComponent(String(value));
  });
  return { method, path, body };
}
