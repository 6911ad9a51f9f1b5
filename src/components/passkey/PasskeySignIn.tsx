import KeyRound from 'lucide-react-native/icons/key-round';
import { AppButton } from '@/components/ui';
import { usePasskeySignIn } from '@/hooks/use-passkeys';
import { passkeysWorkHere } from '@/services/device/passkeys';

export function PasskeySignIn() {
  const { run, busy } = usePasskeySignIn();
  if (!passkeysWorkHere()) return null;
  return <AppButton kind="secondary" icon={KeyRound} label="Use a passkey" onPress={run} busy={busy} />;
}
