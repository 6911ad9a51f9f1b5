import { mayManage } from '@racetrack/domain';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { AssetMap } from '@/components/map/AssetMap';
import { AppButton, BlankState, ListRow, PageBody } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { CORNERS } from '@/theme/tokens';

const NO_ASSETS: never[] = [];
const MAP_STYLE = { flexGrow: 2, minHeight: 200, borderRadius: CORNERS.card, overflow: 'hidden' } as const;

export function EmptyRegister() {
  const { circuit, actor, paths } = useCircuit();
  const isAdmin = mayManage(actor);
  const footer = isAdmin && (
    <>
      <AppButton
        grow
        kind="secondary"
        icon={FileUp}
        label="Import"
        onPress={() => router.push(paths.registerImport)}
      />
      <AppButton grow icon={Plus} label="Add asset" onPress={() => router.push(paths.newAsset)} />
    </>
  );
  return (
    <PageBody footer={footer}>
      {circuit.outline && <AssetMap assets={NO_ASSETS} style={MAP_STYLE} />}
      <BlankState
        icon={MapPinned}
        title="No assets yet"
        message={
          isAdmin
            ? 'Add barriers, kerbs and drains one by one, or import the spreadsheet that you already keep.'
            : 'They will show here as soon as an Admin adds them.'
        }
      />
      {isAdmin && !circuit.outline && (
        <ListRow
          icon={Route}
          title="Load the track's outline"
          subtitle="It draws the map, and gives every asset its metres and side."
          onPress={() => router.push(paths.outline)}
        />
      )}
    </PageBody>
  );
}
