import type { Condition, LatLng } from '@racetrack/domain';
import { useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { CORNERS } from '@/theme/tokens';
import { CircuitMap } from './CircuitMap';

/** Enough of the track to tell which corner it is. */
const SPAN_M = 220;

interface MiniMapProps {
  position: LatLng;
  /** Draws the position as that condition's pin. */
  condition?: Condition;
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A still close-up of one position. */
export function MiniMap({ position: { lat, lng }, condition, label, style }: MiniMapProps) {
  const layers = useMemo(() => {
    const position = { lat, lng };
    const mark = condition ? { pins: [{ id: 'here', ...position, condition }] } : { chosen: position };
    return { ...mark, around: position, focus: { position, spanM: SPAN_M } };
  }, [lat, lng, condition]);
  return (
    <CircuitMap
      {...layers}
      interactive={false}
      label={label}
      style={[{ borderRadius: CORNERS.card, overflow: 'hidden' }, style]}
    />
  );
}
