import { AdminOnly } from '@/components/circuit/AdminOnly';
import { ReportsPage } from '@/components/report/ReportsPage';

export default function ReportsRoute() {
  return (
    <AdminOnly title="Export report">
      <ReportsPage />
    </AdminOnly>
  );
}
