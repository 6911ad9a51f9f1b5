import { AppButton, AppText, ButtonRow, Panel } from '@/components/ui';
import { useAddPasskey } from '@/hooks/use-passkeys';
import { passkeysWorkHere } from '@/services/device/passkeys';
import { usePasskeyOffer } from '@/store/passkey-offer';

/** Follows a sign-in by code, and stands in nobody's way. */
export function PasskeyOffer() {
  const isOffered = usePasskeyOffer();
  const add = useAddPasskey();
  if (!isOffered || !passkeysWorkHere()) return null;
  return (
    <Panel title="Skip the code next time">
      <AppText variant="caption" tone="soft">
        A passkey signs you in with your face, fingerprint or screen lock. Do not add one on a shared device.
      </AppText>
      <ButtonRow>
        <AppButton grow kind="text" label="Not now" onPress={() => usePasskeyOffer.setState(false)} />
        <AppButton grow kind="secondary" label="Add a passkey" onPress={add.run} busy={add.busy} />
      </ButtonRow>
    </Panel>
  );
}
