import { useLocalSearchParams } from 'expo-router';
import { RecordGate } from '@/components/circuit/RecordGate';
import { SurveyPage } from '@/components/grip/SurveyPage';

export default function SurveyRoute() {
  const { surveyId } = useLocalSearchParams<{ surveyId: string }>();
  return (
    <RecordGate entity="gripSurvey" id={surveyId} noun="survey">
      {(survey) => <SurveyPage survey={survey} />}
    </RecordGate>
  );
}
