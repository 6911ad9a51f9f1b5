import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A tap that is felt through a glove. A device without a motor rejects, which changes nothing. */
export function feelSaved(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
