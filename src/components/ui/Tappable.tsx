import { Platform, Pressable, type PressableProps } from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
}

/** Anything that can be tapped: a full-size target that dims under the finger. */
export function Tappable({ role = 'button', className = '', onPress, ...rest }: TappableProps) {
  // A browser presses only buttons with the space bar, though checkboxes, radios and tabs should follow.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown: (event: KeyboardEvent) => {
        if (event.key !== ' ') return;
        event.preventDefault();
        if (!rest.disabled) onPress();
      },
    };
  return (
    <Pressable
      {...rest}
      {...spaceBar}
      role={role}
      onPress={() => onPress()}
      className={`min-h-target active:opacity-60 ${className}`}
    />
  );
}
