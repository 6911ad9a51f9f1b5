import { emailField, parseInput } from '@racetrack/domain';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { PasskeySignIn } from '@/components/passkey/PasskeySignIn';
import { AppButton, FormMessage, Notice, TextField } from '@/components/ui';
import { useSave } from '@/hooks/use-save';
import { useSession } from '@/hooks/use-session';
import { SignInFrame } from './SignInFrame';

const emailInput = z.object({ email: emailField });

export function EmailStep({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { requestCode, lapsedEmail } = useSession();
  const form = useForm({ defaultValues: { email: email || lapsedEmail || '' } });
  const send = useSave(form, async (values) => {
    const address = parseInput(emailInput, values).email;
    await requestCode(address);
    onSent(address);
  });
  return (
    <SignInFrame
      title="Racetrack"
      message="Every barrier, kerb and drain on your circuit, and the state it is in."
    >
      {lapsedEmail ? (
        <Notice
          tone="monitor"
          title="Sign in again"
          message="Your session has ended. Anything unsent is safe on this device."
        />
      ) : null}
      <TextField
        control={form.control}
        name="email"
        label="E-mail address"
        hint="We send you a code. There is no password."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => send.run()}
      />
      <FormMessage control={form.control} />
      <AppButton label="Send code" onPress={send.run} busy={send.busy} />
      <PasskeySignIn />
    </SignInFrame>
  );
}
