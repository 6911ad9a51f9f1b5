import { AdminOnly } from '@/components/circuit/AdminOnly';
import { NewSurveyPage } from '@/components/grip/NewSurveyPage';

export default function NewSurveyRoute() {
  return (
    <AdminOnly title="Import survey">
      <NewSurveyPage />
    </AdminOnly>
  );
}
