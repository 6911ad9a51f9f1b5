import { ASSET_TYPE_LABELS, counted } from '@racetrack/domain';
import type { RegisterReport } from '@racetrack/domain/files';
import { ConditionPill } from '@/components/condition/ConditionPill';
import { Notice, Panel } from '@/components/ui';
import { dotted } from '@/utils/format';
import { FirstFew } from './FirstFew';
import { LineNote } from './LineNote';

/** What the import would do, with what deserves a second look first. */
export function ImportListings({ report }: { report: RegisterReport }) {
  const { doubts, updates, creations, notPlaced, ignoredColumns } = report;
  return (
    <>
      {doubts.count > 0 && (
        <Panel title={`${counted(doubts.count, 'thing')} to check`}>
          <FirstFew noun="things to check" {...doubts}>
            {({ line, code, reason }) => <LineNote line={line} code={code} text={reason} />}
          </FirstFew>
        </Panel>
      )}
      {ignoredColumns.length > 0 && (
        <Notice
          title={`${counted(ignoredColumns.length, 'column')} ignored`}
          message={ignoredColumns.join(', ')}
        />
      )}
      {updates.count > 0 && (
        <Panel title={`${counted(updates.count, 'asset')} to update`}>
          <FirstFew noun="updates" {...updates}>
            {({ line, code, changes }) => <LineNote line={line} code={code} text={changes.join('\n')} />}
          </FirstFew>
        </Panel>
      )}
      {creations.count > 0 && (
        <Panel
          title={counted(creations.count, 'new asset')}
          aside={notPlaced > 0 ? `${counted(notPlaced, 'has', 'have')} no position` : undefined}
        >
          <FirstFew noun="new assets" {...creations}>
            {({ line, code, type, sector, placed, notes, condition }) => (
              <LineNote
                line={line}
                code={code}
                text={dotted(ASSET_TYPE_LABELS[type], sector, !placed && 'not placed', notes)}
                right={<ConditionPill condition={condition} />}
              />
            )}
          </FirstFew>
        </Panel>
      )}
    </>
  );
}
