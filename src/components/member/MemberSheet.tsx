import { memberName, type Member } from '@racetrack/domain';
import { useForm } from 'react-hook-form';
import { AppButton, askToConfirm, FormMessage, Sheet, showToast } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useSave } from '@/hooks/use-save';
import { useSubmit } from '@/hooks/use-submit';
import { RoleField, type MemberValues } from './RoleField';

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { actor } = useCircuit();
  const submit = useSubmit();
  const form = useForm<MemberValues>({ defaultValues: { email: member.email, role: member.role } });
  const isSelf = member.userId === actor.userId;
  const memberId = member.id;

  const save = useSave(form, async ({ role }) => {
    if (role === member.role) return onClose();
    const stepDown = {
      title: 'Give up your Admin role?',
      message: 'Only another Admin can give it back.',
      confirmLabel: 'Change my role',
      danger: true,
    };
    if (isSelf && !(await askToConfirm(stepDown))) return;
    await submit('member.changeRole', { memberId, role });
    showToast('Role changed');
    onClose();
  });

  const remove = useSave(form, async () => {
    const confirmed = await askToConfirm({
      title: `Remove ${isSelf ? 'yourself' : memberName(member)}?`,
      message:
        'Access ends at once and open actions become unassigned. Everything they recorded stays in the history.',
      confirmLabel: 'Remove member',
      danger: true,
    });
    if (!confirmed) return;
    await submit('member.remove', { memberId });
    showToast(`Removed ${memberName(member)}`);
    onClose();
  });

  return (
    <Sheet
      title={memberName(member)}
      subtitle={member.name ? member.email : undefined}
      onClose={onClose}
      footer={
        <>
          <FormMessage control={form.control} />
          <AppButton grow kind="danger" label="Remove" onPress={remove.run} busy={remove.busy} />
          <AppButton grow label="Save role" onPress={save.run} busy={save.busy} />
        </>
      }
    >
      <RoleField control={form.control} />
    </Sheet>
  );
}
