import { View } from 'react-native';
import { Tappable } from '@/components/ui';

const FACES = {
  photo: { label: 'Shutter', shape: 'h-16 w-16 rounded-full bg-ink' },
  start: { label: 'Start recording', shape: 'h-16 w-16 rounded-full bg-failed' },
  stop: { label: 'Stop and keep', shape: 'h-8 w-8 rounded bg-failed' },
};

interface ShutterButtonProps {
  face: keyof typeof FACES;
  disabled: boolean;
  onPress: () => void;
}

/** The whole width of the bar answers, so a gloved thumb need not find the ring. */
export function ShutterButton({ face, disabled, onPress }: ShutterButtonProps) {
  const { label, shape } = FACES[face];
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`items-center ${disabled ? 'opacity-30' : ''}`}
    >
      <View
        className="items-center justify-center rounded-full border-4 border-ink"
        style={{ width: 84, height: 84 }}
      >
        <View className={shape} />
      </View>
    </Tappable>
  );
}
