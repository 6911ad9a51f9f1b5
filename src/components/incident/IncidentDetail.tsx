import {
  counted,
  describePlace,
  INCIDENT_TYPE_LABELS,
  inWorkOrder,
  isOpenAction,
  mayEditIncident,
  mayInspect,
  mayManage,
  personName,
  trackOf,
  type Incident,
} from '@racetrack/domain';
import { router } from 'expo-router';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionRow } from '@/components/action/ActionRow';
import { FindingRow } from '@/components/finding/FindingRow';
import { FindingSheet } from '@/components/finding/FindingSheet';
import { MiniMap } from '@/components/map/MiniMap';
import { MediaStrip } from '@/components/media/MediaStrip';
import { PendingMark } from '@/components/sync/PendingMark';
import { RefusalNotice } from '@/components/sync/RefusalNotice';
import {
  AppButton,
  AppText,
  askToConfirm,
  Facts,
  OverflowMenu,
  Page,
  Panel,
  SectionTitle,
} from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecordsView } from '@/hooks/use-records';
import { useSubmit } from '@/hooks/use-submit';
import { useTask } from '@/hooks/use-task';
import { CORNERS } from '@/theme/tokens';
import { showMoment } from '@/utils/format';
import { DamagedAssets } from './DamagedAssets';
import { IncidentPill } from './IncidentRow';

const MAP_STYLE = { height: 160, borderRadius: CORNERS.card, overflow: 'hidden' } as const;

export function IncidentDetail({ incident }: { incident: Incident }) {
  const { circuit, actor, paths } = useCircuit();
  const records = useRecordsView();
  const submit = useSubmit();
  const [addingFinding, setAddingFinding] = useState(false);
  const incidentId = incident.id;
  const isOpen = incident.status === 'open';
  const editable = isOpen && mayEditIncident(actor, incident);
  const sector = records.get('sector', incident.sectorId);
  const findings = records.related('findingsOfIncident', incidentId);
  const actions = inWorkOrder(records.related('actionsOfOrigin', incidentId));

  const closeOrReopen = useTask(async () => {
    const unfinished = actions.filter(isOpenAction).length;
    const question = {
      title: `Close with ${counted(unfinished, 'open action')}?`,
      message: 'The actions stay open. The report cannot be edited until an Admin reopens it.',
      confirmLabel: 'Close incident',
    };
    if (isOpen && unfinished > 0 && !(await askToConfirm(question))) return;
    await submit('incident.update', { incidentId, status: isOpen ? 'closed' : 'open' });
  });

  return (
    <Page
      title={INCIDENT_TYPE_LABELS[incident.type]}
      subtitle={describePlace(sector, trackOf(circuit)?.locate(incident, sector))}
      back={paths.incidents}
      right={
        <>
          <View className="items-end gap-1">
            <IncidentPill incident={incident} />
            <PendingMark recordId={incidentId} />
          </View>
          <OverflowMenu
            title="Incident"
            items={[
              editable && {
                label: 'Edit incident',
                icon: Pencil,
                onPress: () => router.push(paths.editIncident(incidentId)),
              },
              isOpen &&
                mayInspect(actor) && {
                  label: 'Add finding',
                  icon: FilePlus,
                  onPress: () => setAddingFinding(true),
                },
            ]}
          />
        </>
      }
      footer={
        <>
          {mayManage(actor) && (
            <AppButton
              grow
              kind="secondary"
              label={isOpen ? 'Close incident' : 'Reopen'}
              onPress={closeOrReopen.run}
            />
          )}
          <AppButton
            grow
            label="Create action"
            onPress={() => router.push(paths.newAction({ incidentId }))}
          />
        </>
      }
    >
      <RefusalNotice recordId={incidentId} />
      <MiniMap position={incident} label="Where it happened" style={MAP_STYLE} />
      {incident.description ? <AppText selectable>{incident.description}</AppText> : null}
      <MediaStrip
        mediaIds={incident.mediaIds}
        onAdd={
          editable
            ? async (id) => void (await submit('incident.update', { incidentId, mediaIds: [id] }))
            : undefined
        }
      />
      <Panel>
        <Facts
          facts={{
            When: showMoment(incident.occurredAt, circuit.timeZone),
            Session: incident.session,
            'Cars involved': incident.cars,
            'Logged by': personName(records, incident.createdBy),
            Logged: showMoment(incident.createdAt, circuit.timeZone),
          }}
        />
      </Panel>
      <DamagedAssets incident={incident} />
      {findings.length > 0 && (
        <View className="gap-2">
          <SectionTitle title="Findings" />
          {findings.map((finding) => (
            <FindingRow key={finding.id} finding={finding} />
          ))}
        </View>
      )}
      {actions.length > 0 && (
        <View className="gap-2">
          <SectionTitle title="Actions" />
          {actions.map((action) => (
            <ActionRow key={action.id} action={action} />
          ))}
        </View>
      )}
      {addingFinding && <FindingSheet incidentId={incidentId} onClose={() => setAddingFinding(false)} />}
    </Page>
  );
}
