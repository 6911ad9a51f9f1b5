import { counted } from '@racetrack/domain';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import Activity from 'lucide-react-native/icons/activity';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import SquareCheck from 'lucide-react-native/icons/square-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { AppText, Glyph, Page, Tappable } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useAssetsInUse } from '@/hooks/use-records';
import { dotted, showMetres } from '@/utils/format';
import { CircuitMenu } from './CircuitMenu';

const TABS = [
  { name: 'index', label: 'Assets', icon: MapPin },
  { name: 'walks', label: 'Walks', icon: Footprints },
  { name: 'actions', label: 'Actions', icon: SquareCheck },
  { name: 'incidents', label: 'Incidents', icon: TriangleAlert },
  { name: 'grip', label: 'Grip', icon: Activity },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { circuit } = useCircuit();
  return (
    <View className="border-t border-line bg-page" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" aria-label="Sections" className="w-full max-w-column flex-row self-center">
        {TABS.map(({ name, label, icon }) => {
          const selected = state.routes[state.index]?.name === name;
          const tone = selected ? 'link' : 'muted';
          const { params } = state.routes.find((route) => route.name === name) ?? {};
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name, { ...params, id: circuit.id })}
              className="flex-1 items-center gap-0.5 pb-2 pt-1.5"
            >
              <View className={`rounded-full px-4 py-1 ${selected ? 'bg-linkTint' : 'bg-page'}`}>
                <Glyph icon={icon} tone={tone} />
              </View>
              <AppText variant="tag" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {label}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

export function CircuitTabs() {
  const { circuit } = useCircuit();
  const inUse = useAssetsInUse();
  return (
    <Page
      wide
      tabbed
      scroll={false}
      back="/"
      title={circuit.name}
      subtitle={dotted(circuit.isSample && 'Sample', showMetres(circuit.lengthM), counted(inUse, 'asset'))}
      right={
        <>
          <SyncBadge />
          <CircuitMenu />
        </>
      }
    >
      <Tabs
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      />
    </Page>
  );
}
