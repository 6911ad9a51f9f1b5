import { AdminOnly } from '@/components/circuit/AdminOnly';
import { ImportPage } from '@/components/import/ImportPage';

export default function ImportRoute() {
  return (
    <AdminOnly title="Import assets">
      <ImportPage />
    </AdminOnly>
  );
}
