import {
  CONDITION_LABELS,
  inspectionItem,
  isFindingLocked,
  isOpenAction,
  mayEditFinding,
  mayInspect,
  SEVERITY_LABELS,
  type Finding,
} from '@racetrack/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionRow } from '@/components/action/ActionRow';
import { SourceRow } from '@/components/action/SourceRow';
import { AssetLink } from '@/components/asset/AssetLink';
import { SetConditionSheet } from '@/components/condition/SetConditionSheet';
import { entryHeadline } from '@/components/history/describe-event';
import { MiniMap } from '@/components/map/MiniMap';
import { MediaStrip } from '@/components/media/MediaStrip';
import { PendingMark } from '@/components/sync/PendingMark';
import { RefusalNotice } from '@/components/sync/RefusalNotice';
import { AppButton, AppText, askToConfirm, Facts, ListRow, Notice, Page, Panel, Pill } from '@/components/ui';
import { useByline } from '@/hooks/use-byline';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecordsView } from '@/hooks/use-records';
import { useSubmit } from '@/hooks/use-submit';
import { FindingEditSheet } from './FindingEditSheet';
import { SEVERITY_TONES } from './severity';

const MAP_STYLE = { height: 140 };

export function FindingDetail({ finding }: { finding: Finding }) {
  const router = useRouter();
  const { actor, paths } = useCircuit();
  const records = useRecordsView();
  const submit = useSubmit();
  const byline = useByline();
  const [sheet, setSheet] = useState<'edit' | 'condition' | null>(null);
  const [wasLowered, setLowered] = useState(false);
  const { id: findingId, severity } = finding;
  const asset = records.get('asset', finding.assetId ?? '');
  const actions = records.related('actionsOfFinding', findingId);
  const entries = records
    .related('entriesOfAsset', finding.assetId ?? '')
    .filter((entry) => entry.findingId === findingId);
  const canEdit = mayEditFinding(actor, finding) && !isFindingLocked(records, finding);

  async function createAction(): Promise<void> {
    const existing = actions.find(isOpenAction) ?? actions[0];
    const question = {
      title: 'This finding already has an action',
      message: existing?.title,
      confirmLabel: 'Create another',
    };
    if (!existing || (await askToConfirm(question))) router.push(paths.newAction({ findingId }));
  }

  async function addMedia(mediaId: string): Promise<void> {
    await submit('finding.update', { findingId, mediaIds: [mediaId] });
  }

  function review(): void {
    setLowered(false);
    setSheet('condition');
  }

  return (
    <Page
      title="Finding"
      subtitle={byline(finding.createdBy, finding.observedAt)}
      back={asset ? paths.asset(asset.id) : paths.home()}
      right={
        <View className="pr-2">
          <Pill tone={SEVERITY_TONES[severity]} label={SEVERITY_LABELS[severity]} />
        </View>
      }
      footer={
        mayInspect(actor) && (
          <>
            {canEdit && <AppButton grow kind="secondary" label="Edit" onPress={() => setSheet('edit')} />}
            <AppButton
              grow
              kind={actions.length > 0 ? 'secondary' : 'primary'}
              label="Create action"
              onPress={createAction}
            />
          </>
        )
      }
    >
      <RefusalNotice recordId={findingId} />
      <PendingMark recordId={findingId} />
      {wasLowered && asset && (
        <Notice
          tone="monitor"
          message={`${asset.code} is still ${CONDITION_LABELS[asset.condition].toLowerCase()}. Is that right, now that the finding is less severe?`}
          action={{ label: 'Review its condition', onPress: review }}
        />
      )}
      <Panel>
        <AppText selectable tone={finding.note ? 'ink' : 'muted'}>
          {finding.note || 'No note was written.'}
        </AppText>
        {finding.itemCode && <Facts facts={{ 'Checklist item': inspectionItem(finding.itemCode)?.topic }} />}
      </Panel>
      <MediaStrip
        label="Photos, video and audio"
        mediaIds={finding.mediaIds}
        onAdd={canEdit ? addMedia : undefined}
      />
      <Panel title="Linked to">
        {asset && <AssetLink kind="inset" assetId={asset.id} />}
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            kind="inset"
            title={entryHeadline(entry)}
            subtitle="Condition entry"
            onPress={() => router.push(paths.assetHistory(entry.assetId))}
          />
        ))}
        {actions.map((action) => (
          <ActionRow key={action.id} kind="inset" action={action} />
        ))}
        <SourceRow origin="walk" originId={finding.walkId} />
        <SourceRow origin="incident" originId={finding.incidentId} />
        {actions.length === 0 && <AppText tone="muted">No action has been made from this finding.</AppText>}
      </Panel>
      <MiniMap position={finding} label="Where it was found" style={MAP_STYLE} />
      {sheet === 'edit' && (
        <FindingEditSheet
          finding={finding}
          onClose={() => setSheet(null)}
          onLowered={() => setLowered(true)}
        />
      )}
      {sheet === 'condition' && asset && <SetConditionSheet asset={asset} onClose={() => setSheet(null)} />}
    </Page>
  );
}
