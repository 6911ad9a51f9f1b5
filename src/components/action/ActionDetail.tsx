import {
  ACTION_STATUS_LABELS,
  isOpenAction,
  mayEditAction,
  movesFor,
  ORIGIN_LABELS,
  personName,
  PRIORITY_LABELS,
  type Action,
} from '@racetrack/domain';
import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { AssetLink } from '@/components/asset/AssetLink';
import { FindingRow } from '@/components/finding/FindingRow';
import { MediaStrip } from '@/components/media/MediaStrip';
import { PendingMark } from '@/components/sync/PendingMark';
import { RefusalNotice } from '@/components/sync/RefusalNotice';
import { AppText, Facts, GlyphButton, Notice, Page, Panel, Pill } from '@/components/ui';
import { useByline } from '@/hooks/use-byline';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecordsView } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import { dotted, showDay, showMetres } from '@/utils/format';
import { dueWords, STATUS_TONES, stepWord } from './action-words';
import { ActionButtons } from './ActionButtons';
import { SourceRow } from './SourceRow';

export function ActionDetail({ action }: { action: Action }) {
  const router = useRouter();
  const { circuit, actor, paths } = useCircuit();
  const records = useRecordsView();
  const byline = useByline();
  const { id, status, origin, dueOn, startM, endM, evidenceMediaIds } = action;
  const finding = records.get('finding', action.findingId ?? '');
  const due = dueWords(action, useToday(circuit.timeZone));

  return (
    <Page
      title="Action"
      subtitle={`Origin: ${ORIGIN_LABELS[origin]}`}
      back={paths.actions}
      right={
        <View className="flex-row items-center gap-1">
          <Pill tone={STATUS_TONES[status]} label={ACTION_STATUS_LABELS[status]} />
          {mayEditAction(actor, action) && isOpenAction(action) && (
            <GlyphButton icon={Pencil} label="Edit" onPress={() => router.push(paths.editAction(id))} />
          )}
        </View>
      }
      footer={movesFor(actor, action).length > 0 && <ActionButtons action={action} />}
    >
      <RefusalNotice recordId={id} />
      {action.declineReason && (
        <Notice tone="poor" title="Reason for declining" message={action.declineReason} />
      )}
      <Panel title={action.title}>
        <PendingMark recordId={id} />
        {action.description && !action.title.endsWith(action.description) ? (
          <AppText selectable tone="soft">
            {action.description}
          </AppText>
        ) : null}
        <Facts
          facts={{
            Assignee: action.assigneeId ? personName(records, action.assigneeId) : 'Unassigned',
            Priority: PRIORITY_LABELS[action.priority],
            Due: dueOn && (
              <AppText tone={due && due.tone !== 'soft' ? due.tone : 'ink'}>
                {dotted(showDay(dueOn), due?.tone !== 'soft' && due?.text)}
              </AppText>
            ),
            Stretch: startM !== null && endM !== null && `${showMetres(startM)} to ${showMetres(endM)}`,
            Evidence: action.evidenceRequired ? 'Required' : 'Optional',
          }}
        />
      </Panel>
      <MediaStrip label="Evidence" mediaIds={evidenceMediaIds} />
      {(origin !== 'manual' || action.assetId) && (
        <Panel title="Linked to">
          <SourceRow origin={origin} originId={action.originId} />
          {finding && <FindingRow kind="inset" finding={finding} />}
          {action.assetId && <AssetLink kind="inset" assetId={action.assetId} />}
        </Panel>
      )}
      <Panel title="History">
        {[...action.history].reverse().map((step, index) => (
          <View key={index}>
            <AppText variant="strong">{stepWord(action, step)}</AppText>
            <AppText variant="caption" tone="muted">
              {byline(step.by, step.at)}
            </AppText>
            {step.reason && step.status !== 'declined' && <AppText variant="caption">{step.reason}</AppText>}
          </View>
        ))}
      </Panel>
    </Page>
  );
}
