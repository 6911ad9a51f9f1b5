import { CONDITION_LABELS, counted } from '@racetrack/domain';
import { View } from 'react-native';
import { AppText, Chip, ChipRow, Panel, SwitchRow } from '@/components/ui';
import type { Preview, PreviewChoices } from '@/hooks/use-register-import';
import { dotted, showDay, showStretch } from '@/utils/format';
import { FirstFew } from './FirstFew';
import { LineNote } from './LineNote';

interface QuestionProps {
  preview: Preview;
  onChoose: (choices: Partial<PreviewChoices>) => unknown;
}

const DATE_ORDERS = [
  ['dmy', 'Day first'],
  ['mdy', 'Month first'],
] as const;

function DateQuestion({ preview: { dateQuestion, choices }, onChoose }: QuestionProps) {
  if (!dateQuestion) return null;
  return (
    <Panel title={`Which date is ${dateQuestion.written}?`} aside={`Line ${dateQuestion.line}`}>
      <AppText variant="caption" tone="soft">
        The other rows do not settle it. Your answer holds for the whole file.
      </AppText>
      <ChipRow>
        {DATE_ORDERS.map(([dateOrder, words]) => (
          <Chip
            key={dateOrder}
            single
            label={`${words}: ${showDay(dateQuestion[dateOrder]!)}`}
            selected={choices.dateOrder === dateOrder}
            onPress={() => onChoose({ dateOrder })}
          />
        ))}
      </ChipRow>
    </Panel>
  );
}

function SectorQuestion({ preview: { report, choices }, onChoose }: QuestionProps) {
  const { missingSectors } = report;
  if (missingSectors.length === 0) return null;
  return (
    <Panel title={counted(missingSectors.length, 'missing sector')}>
      <SwitchRow
        label="Create missing sectors"
        hint="Their ranges come from where their assets stand. You can change them in Sectors."
        value={choices.createSectors}
        onChange={(createSectors) => onChoose({ createSectors })}
      />
      <FirstFew noun="sectors" items={missingSectors}>
        {({ name, assets, measured, startM, endM }) => (
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <AppText variant="label" className="max-w-full">
              {name}
            </AppText>
            <AppText variant="caption" tone="soft">
              {dotted(measured ? showStretch({ startM, endM }) : 'Range not known', counted(assets, 'asset'))}
            </AppText>
          </View>
        )}
      </FirstFew>
    </Panel>
  );
}

function ImprovementQuestion({ preview: { report, choices }, onChoose }: QuestionProps) {
  const { count, items } = report.improvements;
  if (count === 0) return null;
  return (
    <Panel
      title={counted(count, 'better condition')}
      aside={choices.allowImproved ? 'Will apply' : 'Held back'}
    >
      <SwitchRow
        label="Accept better conditions"
        hint="Only if the file is newer than the last inspection. An old one would clear real damage."
        value={choices.allowImproved}
        onChange={(allowImproved) => onChoose({ allowImproved })}
      />
      <FirstFew noun="better conditions" items={items} count={count}>
        {({ line, code, from, to }) => (
          <LineNote
            line={line}
            code={code}
            text={`${CONDITION_LABELS[from]} in the register, ${CONDITION_LABELS[to].toLowerCase()} in the file`}
          />
        )}
      </FirstFew>
    </Panel>
  );
}

/** What only the Admin can decide. Each answer previews the file again. */
export function ImportQuestions(props: QuestionProps) {
  return (
    <>
      <DateQuestion {...props} />
      <SectorQuestion {...props} />
      <ImprovementQuestion {...props} />
    </>
  );
}
