import { fieldRefusal, Refusal } from '@racetrack/domain';
import { useForm } from 'react-hook-form';
import { AppButton, ButtonRow, FormMessage, showToast, TextField } from '@/components/ui';
import { useSave } from '@/hooks/use-save';
import { useSession } from '@/hooks/use-session';
import { useTask } from '@/hooks/use-task';
import { usePasskeyOffer } from '@/store/passkey-offer';
import { SignInFrame } from './SignInFrame';

const CODE_DIGITS = 6;
/** A pasted code may bring spaces or a dash. */
const digitsOf = (text: string): string => text.replace(/\D/g, '');

export function CodeStep({ email, onChangeAddress }: { email: string; onChangeAddress: () => void }) {
  const { requestCode, verifyCode } = useSession();
  const form = useForm({ defaultValues: { code: '' } });

  const verify = useSave(form, async ({ code }) => {
    if (digitsOf(code).length !== CODE_DIGITS)
      throw fieldRefusal('code', 'Enter the six digits from the e-mail.');
    await verifyCode(email, digitsOf(code)).catch((error: unknown) => {
      throw error instanceof Refusal && error.code === 'wrong_code'
        ? fieldRefusal('code', error.message)
        : error;
    });
    usePasskeyOffer.setState(true);
  });
  const resend = useTask(async () => {
    await requestCode(email);
    form.reset();
    showToast('A new code is on its way');
  });

  return (
    <SignInFrame
      title="Check your e-mail"
      message={`We sent a six-digit code to ${email}. It lasts 10 minutes.`}
    >
      <TextField
        control={form.control}
        name="code"
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={{ fontSize: 26, letterSpacing: 8, minHeight: 64 }}
        onChangeText={(text) => digitsOf(text).length === CODE_DIGITS && verify.run()}
        onSubmitEditing={() => verify.run()}
      />
      <FormMessage control={form.control} />
      <AppButton label="Sign in" onPress={verify.run} busy={verify.busy} />
      <ButtonRow>
        <AppButton grow kind="text" label="Send again" onPress={resend.run} busy={resend.busy} />
        <AppButton grow kind="text" label="Change address" onPress={onChangeAddress} />
      </ButtonRow>
    </SignInFrame>
  );
}
