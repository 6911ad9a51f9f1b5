import { AdminOnly } from '@/components/circuit/AdminOnly';
import { CircuitSettingsPage } from '@/components/circuit/CircuitSettingsPage';

export default function CircuitSettingsRoute() {
  return (
    <AdminOnly title="Circuit settings">
      <CircuitSettingsPage />
    </AdminOnly>
  );
}
