import { GRIP_BAND_LABELS, isLowGrip, mayInspect, suggestSector, type GripSegment } from '@racetrack/domain';
import { useRouter } from 'expo-router';
import { ActionRow } from '@/components/action/ActionRow';
import { AppButton, AppText, Panel, Pill } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRelated } from '@/hooks/use-records';
import { useSectors } from '@/hooks/use-sectors';
import { dotted, showStretch } from '@/utils/format';
import { bandTone, showMu } from './grip-words';

/** A segment's figures, the actions already made for it, and on a low one the way to another. */
export function SegmentCard({ surveyId, segment }: { surveyId: string; segment: GripSegment }) {
  const router = useRouter();
  const { actor, paths } = useCircuit();
  const { startM, endM, mu, minMu, band } = segment;
  const sector = suggestSector(useSectors(), (startM + endM) / 2);
  const actions = useRelated('actionsOfOrigin', surveyId).filter((action) => action.startM === startM);
  return (
    <Panel title={showStretch(segment)} aside={<Pill tone={bandTone(band)} label={GRIP_BAND_LABELS[band]} />}>
      <AppText variant="caption" tone="soft" className="-mt-2">
        {dotted(
          sector?.name,
          mu !== null && `mean mu ${showMu(mu)}`,
          minMu !== null && `lowest ${showMu(minMu)}`,
        )}
      </AppText>
      {actions.map((action) => (
        <ActionRow key={action.id} action={action} kind="inset" />
      ))}
      {isLowGrip(segment) && mayInspect(actor) && (
        <AppButton
          kind="secondary"
          label="Create action"
          spokenLabel={`Create action for ${showStretch(segment)}`}
          onPress={() => router.push(paths.newAction({ surveyId, startM, endM }))}
        />
      )}
    </Panel>
  );
}
