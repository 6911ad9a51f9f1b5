import type { Records } from '../records/store';
import type { Member, Sector } from '../records/types';
import { compareText, foldText } from '../text';

export function bySectorOrder(a: Sector, b: Sector): number {
  return a.order - b.order || a.startM - b.startM || compareText(a.id, b.id);
}

/** The sectors in use, in the order that the Admin gave them. */
export function sectorsInOrder(records: Records): Sector[] {
  return inSectorOrder(records.all('sector'));
}

export function inSectorOrder(sectors: readonly Sector[]): Sector[] {
  return sectors.filter(({ archivedAt }) => !archivedAt).sort(bySectorOrder);
}

export const sectorKey = (name: string): string => foldText(name).replace(/\s+/g, '');

/** The sector in use that has this name, whatever its case, spacing or Unicode composition. */
export function sectorNamed(records: Records, name: string): Sector | undefined {
  const key = sectorKey(name);
  return records.all('sector').find((sector) => !sector.archivedAt && sectorKey(sector.name) === key);
}

/** Active and invited members, by e-mail address. */
export function currentMembers(records: Records): Member[] {
  return records
    .all('member')
    .filter(({ status }) => status !== 'removed')
    .sort((a, b) => compareText(a.email, b.email));
}

export function memberName({ name, email }: Member): string {
  return name || email;
}

/** Also names people who have been removed. */
export function personName(records: Records, userId: string): string {
  const [member] = records.related('membersByUser', userId);
  return member ? memberName(member) : 'A former member';
}
