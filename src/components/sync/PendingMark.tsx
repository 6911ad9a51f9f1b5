import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { View } from 'react-native';
import { Glyph, Pill } from '@/components/ui';
import { useLasting } from '@/hooks/use-lasting';
import { useIsPending } from '@/hooks/use-sync-status';

interface PendingMarkProps {
  recordId: string;
  /** The icon alone, for a header, where the word would crowd out the title. */
  compact?: boolean;
}

/** Marks a record that the server has yet to receive in full. */
export function PendingMark({ recordId, compact }: PendingMarkProps) {
  if (!useLasting(useIsPending(recordId))) return null;
  if (!compact) return <Pill label="Pending" tone="neutral" icon={CloudUpload} />;
  return (
    <View accessible role="img" aria-label="Pending">
      <Glyph icon={CloudUpload} tone="soft" size={20} />
    </View>
  );
}
