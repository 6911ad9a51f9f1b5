import { AdminOnly } from '@/components/circuit/AdminOnly';
import { MembersPage } from '@/components/member/MembersPage';

export default function MembersRoute() {
  return (
    <AdminOnly title="Members">
      <MembersPage />
    </AdminOnly>
  );
}
