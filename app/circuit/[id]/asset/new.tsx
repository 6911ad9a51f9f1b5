import { AdminOnly } from '@/components/circuit/AdminOnly';
import { NewAssetPage } from '@/components/asset-form/NewAssetPage';

export default function NewAssetRoute() {
  return (
    <AdminOnly title="Add asset">
      <NewAssetPage />
    </AdminOnly>
  );
}
