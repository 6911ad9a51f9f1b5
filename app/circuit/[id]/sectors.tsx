import { AdminOnly } from '@/components/circuit/AdminOnly';
import { SectorsPage } from '@/components/sector/SectorsPage';

export default function SectorsRoute() {
  return (
    <AdminOnly title="Sectors">
      <SectorsPage />
    </AdminOnly>
  );
}
