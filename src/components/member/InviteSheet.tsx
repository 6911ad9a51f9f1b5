import { useForm } from 'react-hook-form';
import { AppButton, FormMessage, Sheet, showToast, TextField } from '@/components/ui';
import { useSave } from '@/hooks/use-save';
import { useSubmit } from '@/hooks/use-submit';
import { RoleField, type MemberValues } from './RoleField';

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const submit = useSubmit();
  const form = useForm<MemberValues>({ defaultValues: { email: '', role: 'inspector' } });
  const invite = useSave(form, async (values) => {
    const { email } = await submit('member.invite', values);
    showToast(`Invited ${email}`);
    onClose();
  });
  return (
    <Sheet
      title="Invite a member"
      onClose={onClose}
      dirty={form.formState.dirtyFields.email}
      footer={
        <>
          <FormMessage control={form.control} />
          <AppButton grow label="Send invitation" onPress={invite.run} busy={invite.busy} />
        </>
      }
    >
      <TextField
        control={form.control}
        name="email"
        label="E-mail address"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RoleField control={form.control} />
    </Sheet>
  );
}
