import { AdminOnly } from '@/components/circuit/AdminOnly';
import { OutlinePage } from '@/components/outline/OutlinePage';

export default function OutlineRoute() {
  return (
    <AdminOnly title="Outline">
      <OutlinePage />
    </AdminOnly>
  );
}
