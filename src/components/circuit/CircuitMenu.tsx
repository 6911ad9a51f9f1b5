import { mayManage } from '@racetrack/domain';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import Moon from 'lucide-react-native/icons/moon';
import Ruler from 'lucide-react-native/icons/ruler';
import Settings from 'lucide-react-native/icons/settings';
import Spline from 'lucide-react-native/icons/spline';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import { OverflowMenu, type MenuItem } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { choosePalette, usePaletteName } from '@/theme/use-palette';

const link = (label: string, icon: LucideIcon, path: string): MenuItem => ({
  label,
  icon,
  onPress: () => router.push(path),
});

const PALETTE_SWITCH = {
  night: { label: 'Daylight colours', icon: Sun, onPress: () => choosePalette('daylight') },
  daylight: { label: 'Night colours', icon: Moon, onPress: () => choosePalette('night') },
};

export function CircuitMenu() {
  const { circuit, actor, paths } = useCircuit();
  const paletteSwitch = PALETTE_SWITCH[usePaletteName()];
  const forAdmins = [
    link('Members', Users, paths.members),
    link('Sectors', Ruler, paths.sectors),
    link('Track outline', Spline, paths.outline),
    link('Import assets', FileUp, paths.registerImport),
    link('Export report', FileText, paths.reports),
    link('Circuit settings', Settings, paths.settings),
  ];
  return (
    <OverflowMenu
      title={circuit.name}
      label="Circuit menu"
      items={[
        ...(mayManage(actor) ? forAdmins : []),
        link('Waiting to send', CloudUpload, paths.waiting),
        paletteSwitch,
      ]}
    />
  );
}
