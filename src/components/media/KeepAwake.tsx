import { useKeepAwake } from 'expo-keep-awake';

/** A screen that locks would cut a recording short. */
export function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
