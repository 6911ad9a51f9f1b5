import { useForm } from 'react-hook-form';
import { FormSheet, showToast, TextField } from '@/components/ui';
import { useSubmit } from '@/hooks/use-submit';
import { RoleField, type MemberValues } from './RoleField';

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const submit = useSubmit();
  const form = useForm<MemberValues>({ defaultValues: { email: '', role: 'inspector' } });
  return (
    <FormSheet
      title="Invite a member"
      form={form}
      draftKey="member/new"
      saveLabel="Send invitation"
      onSave={async (values) => showToast(`Invited ${(await submit('member.invite', values)).email}`)}
      onClose={onClose}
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
    </FormSheet>
  );
}
