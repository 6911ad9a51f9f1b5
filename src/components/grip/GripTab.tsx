import { compareText, counted, mayManage, type GripSurvey } from '@racetrack/domain';
import { useRouter } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import { AppButton, BlankState, ListRow, PageBody, Pill } from '@/components/ui';
import { CardList } from '@/components/ui/CardList';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecords } from '@/hooks/use-records';
import { dotted, showDay } from '@/utils/format';
import { countInBand } from './grip-words';

function WorstBand({ survey: { segments } }: { survey: GripSurvey }) {
  const band = (['poor', 'monitor'] as const).find((low) => countInBand(segments, low) > 0);
  return band ? (
    <Pill tone={band} label={`${countInBand(segments, band)} ${band}`} />
  ) : (
    <Pill tone="good" label="None low" />
  );
}

export function GripTab() {
  const router = useRouter();
  const { actor, paths } = useCircuit();
  const surveys = [...useRecords('gripSurvey')].sort(
    (a, b) => compareText(b.surveyedOn, a.surveyedOn) || compareText(b.createdAt, a.createdAt),
  );
  const mayImport = mayManage(actor);
  return (
    <PageBody
      scroll={false}
      footer={
        mayImport && <AppButton grow label="Import survey" onPress={() => router.push(paths.newSurvey)} />
      }
    >
      <CardList
        items={surveys}
        renderRow={(survey) => (
          <ListRow
            title={showDay(survey.surveyedOn)}
            subtitle={dotted(survey.provider, counted(survey.pointCount, 'reading'))}
            right={<WorstBand survey={survey} />}
            onPress={() => router.push(paths.survey(survey.id))}
          />
        )}
        empty={
          <BlankState
            icon={Activity}
            title="No grip surveys yet"
            message={
              mayImport
                ? "Import your tester's CSV file to see where the surface has lost grip."
                : "A survey shows here once an Admin imports the tester's file."
            }
          />
        }
      />
    </PageBody>
  );
}
