import { counted, mayManage } from '@racetrack/domain';
import type { LucideIcon } from 'lucide-react-native';
import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Route from 'lucide-react-native/icons/route';
import { View } from 'react-native';
import { AppButton, AppText, Glyph } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import type { Whereabouts } from '@/hooks/use-register';
import { describeAccuracy, doubtAbout } from '@/services/device/fix';

interface NoteProps {
  icon: LucideIcon;
  text: string;
  action: { label: string; spokenLabel?: string; onPress: () => void } | false;
}

function Note({ icon, text, action }: NoteProps) {
  return (
    <View className="mb-2 min-h-target flex-row items-center gap-2 rounded-field bg-linkTint pl-3 pr-1">
      <Glyph icon={icon} tone="link" size={18} />
      <AppText variant="caption" className="flex-1 py-1.5">
        {text}
      </AppText>
      {action && <AppButton kind="text" {...action} />}
    </View>
  );
}

function describeWhereabouts({ fix, problem, receivedAt }: Whereabouts): string {
  if (problem) return `${problem} The list follows the lap.`;
  if (!fix) return 'Finding where you are…';
  return doubtAbout(fix, receivedAt) ?? `From where you stood, ${describeAccuracy(fix.accuracyM)}`;
}

interface ListNotesProps {
  /** Listed assets that the map cannot show. */
  unplaced: number;
  /** Null unless the list is sorted by distance. */
  whereabouts: Whereabouts | null;
  /** False for a past or an archived list, which nobody can change. */
  inUse: boolean;
}

/** What the list or the map leaves unsaid, above the first row. */
export function ListNotes({ unplaced, whereabouts, inUse }: ListNotesProps) {
  const { circuit, actor, paths } = useCircuit();
  const mayMend = inUse && mayManage(actor);
  return (
    <View>
      {whereabouts && (
        <Note
          icon={LocateFixed}
          text={describeWhereabouts(whereabouts)}
          action={{ label: 'Update', spokenLabel: 'Update my position', onPress: whereabouts.refresh }}
        />
      )}
      {unplaced > 0 && (
        <Note
          icon={MapPinOff}
          text={`${counted(unplaced, 'asset is', 'assets are')} not on the map`}
          action={
            mayMend && {
              label: 'Place',
              spokenLabel: 'Place assets',
              onPress: () => router.push(paths.placeAssets),
            }
          }
        />
      )}
      {mayMend && !circuit.outline && (
        <Note
          icon={Route}
          text="An outline gives each asset its metres"
          action={{
            label: 'Load',
            spokenLabel: 'Load an outline',
            onPress: () => router.push(paths.outline),
          }}
        />
      )}
    </View>
  );
}
