import { AdminOnly } from '@/components/circuit/AdminOnly';
import { PlaceAssetsPage } from '@/components/asset-form/PlaceAssetsPage';

export default function PlaceAssetsRoute() {
  return (
    <AdminOnly title="Place assets">
      <PlaceAssetsPage />
    </AdminOnly>
  );
}
