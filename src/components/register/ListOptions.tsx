import { counted, mayManage, registerCsv, type Asset, type CalendarDay } from '@racetrack/domain';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import History from 'lucide-react-native/icons/history';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import Maximize from 'lucide-react-native/icons/maximize-2';
import LayoutList from 'lucide-react-native/icons/layout-list';
import { GlyphButton, OverflowMenu } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecordsView } from '@/hooks/use-records';
import { shareCsv } from '@/services/device/share';
import type { MapRoom } from './use-map-room';

interface ListOptionsProps {
  assets: readonly Asset[];
  pastDay: CalendarDay | null;
  room: MapRoom;
  onSelect: () => void;
  onChooseDay: () => void;
}

export function MapToggle({ room: { sideBySide, cramped, share, choose } }: { room: MapRoom }) {
  if (sideBySide || cramped) return null;
  if (share === 'list') return <GlyphButton icon={MapIcon} label="Show map" onPress={() => choose('both')} />;
  const isMapLarge = share === 'map';
  return (
    <GlyphButton
      icon={LayoutList}
      label={isMapLarge ? 'Show list' : 'Hide map'}
      onPress={() => choose(isMapLarge ? 'both' : 'list')}
    />
  );
}

export function ListOptions({ assets, pastDay, room, onSelect, onChooseDay }: ListOptionsProps) {
  const { circuit, actor, paths } = useCircuit();
  const records = useRecordsView();
  const isAdmin = mayManage(actor);
  const hasRows = assets.length > 0;
  return (
    <OverflowMenu
      title="Assets"
      label="List options"
      items={[
        isAdmin && hasRows && !pastDay && { label: 'Select assets', icon: ListChecks, onPress: onSelect },
        { label: 'Look at a past day', icon: History, onPress: onChooseDay },
        !room.sideBySide &&
          !room.cramped &&
          room.share !== 'map' && { label: 'Larger map', icon: Maximize, onPress: () => room.choose('map') },
        isAdmin &&
          hasRows && {
            label: `Export ${counted(assets.length, 'asset')} as CSV`,
            icon: Download,
            onPress: () =>
              shareCsv(
                `${circuit.name} assets${pastDay ? ` as of ${pastDay}` : ''}`,
                registerCsv(records, assets),
              ),
          },
        isAdmin && {
          label: 'Import a spreadsheet',
          icon: FileUp,
          onPress: () => router.push(paths.registerImport),
        },
      ]}
    />
  );
}
