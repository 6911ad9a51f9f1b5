import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { Pill } from '@/components/ui';
import { useLasting } from '@/hooks/use-lasting';
import { useIsPending } from '@/hooks/use-sync-status';

/** Marks a record that the server has yet to receive in full. */
export function PendingMark({ recordId }: { recordId: string }) {
  return useLasting(useIsPending(recordId)) ? (
    <Pill label="Pending" tone="neutral" icon={CloudUpload} />
  ) : null;
}
