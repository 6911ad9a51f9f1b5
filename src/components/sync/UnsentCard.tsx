import { counted, type RefusalCode } from '@racetrack/domain';
import { View } from 'react-native';
import { AppButton, AppText, askToConfirm, ButtonRow, Panel, Pill } from '@/components/ui';
import { useEngine } from '@/hooks/use-engine';
import { useTask } from '@/hooks/use-task';
import type { UnsentWrite } from '@/hooks/use-unsent-writes';
import { planDiscard, type DiscardPlan } from '@/services/outbox/dependants';
import { titleOf, typedTextsOf } from '@/services/outbox/describe';
import { dotted, showMoment } from '@/utils/format';

/** The refusals that other words can put right, and the button that leads there. */
const FIX_LABELS: Partial<Record<RefusalCode, string>> = {
  code_taken: 'Rename',
  name_taken: 'Rename',
  bad_input: 'Edit',
};

function discardWarning({ dropped, unlinked }: DiscardPlan): string {
  const others = dropped.length - 1;
  return [
    'It will never reach the circuit’s records.',
    others > 0 && `${counted(others, 'later change')} to it will be discarded too.`,
    unlinked.length > 0 && `${counted(unlinked.length, 'linked record')} will be sent without it.`,
  ]
    .filter(Boolean)
    .join(' ');
}

interface UnsentCardProps extends UnsentWrite {
  /** Left out where the list holds one circuit. */
  circuitName?: string;
  timeZone: string;
  onFix: () => void;
}

export function UnsentCard({ write, blocker, circuitName, timeZone, onFix }: UnsentCardProps) {
  const { outbox } = useEngine();
  const { key, state, input, observedAt } = write;
  const title = titleOf(write);
  const retry = useTask(() => outbox.retry(key));
  const discard = useTask(async () => {
    const message = discardWarning(planDiscard(outbox.writes, write));
    if (await askToConfirm({ title: 'Discard this change?', message, confirmLabel: 'Discard', danger: true }))
      await outbox.discard(key);
  });

  const refusal = state.kind === 'refused' ? state.refusal : undefined;
  const isSetAside = (blocker ?? write).state.kind === 'refused';
  const reason =
    refusal?.message ?? (blocker ? `Follows “${titleOf(blocker)}”.` : state.kind === 'held' && state.reason);
  // A bulk change keeps its note one level down.
  const texts = typedTextsOf({ ...input, ...(input.change as object) }).filter(
    ({ text }) => !title.includes(text),
  );
  const fixLabel = refusal && typedTextsOf(input).length > 0 && FIX_LABELS[refusal.code];

  return (
    <Panel>
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption" tone="muted">
            {dotted(circuitName, showMoment(observedAt, timeZone))}
          </AppText>
        </View>
        <Pill label={isSetAside ? 'Not sent' : 'Waiting'} tone={isSetAside ? 'failed' : 'monitor'} />
      </View>
      {reason ? <AppText tone={refusal ? 'failed' : 'soft'}>{reason}</AppText> : null}
      {texts.map(({ field, label, text }) => (
        <View key={field} className="rounded-field bg-raised p-3">
          <AppText variant="caption" tone="soft">
            {label}
          </AppText>
          <AppText selectable>{text}</AppText>
        </View>
      ))}
      {(refusal || state.kind === 'held') && (
        <ButtonRow>
          <AppButton
            grow
            kind="danger"
            label="Discard"
            spokenLabel={`Discard: ${title}`}
            onPress={discard.run}
          />
          {fixLabel ? (
            <AppButton grow label={fixLabel} spokenLabel={`${fixLabel}: ${title}`} onPress={onFix} />
          ) : (
            refusal && (
              <AppButton
                grow
                kind="secondary"
                label="Try again"
                spokenLabel={`Try again: ${title}`}
                onPress={retry.run}
              />
            )
          )}
        </ButtonRow>
      )}
    </Panel>
  );
}
