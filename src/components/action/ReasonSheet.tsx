import { zodResolver } from '@hookform/resolvers/zod';
import { declineFields, longTextField, type Action } from '@racetrack/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet, TextField } from '@/components/ui';
import { useSubmit } from '@/hooks/use-submit';

const MOVES = {
  decline: { to: 'declined', verb: 'Decline action', label: 'Reason', schema: declineFields },
  reopen: {
    to: 'in_progress',
    verb: 'Reopen action',
    label: 'What is left to do? (optional)',
    schema: declineFields.extend({ reason: longTextField }),
  },
} as const;

interface ReasonSheetProps {
  action: Action;
  move: keyof typeof MOVES;
  onClose: () => void;
}

/** A move that the next person needs explained. */
export function ReasonSheet({ action, move, onClose }: ReasonSheetProps) {
  const submit = useSubmit();
  const { to, verb, label, schema } = MOVES[move];
  const [expected] = useState(action.status);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { reason: '' } });
  return (
    <FormSheet
      title={verb}
      subtitle={action.title}
      form={form}
      draftKey={`${move}:${action.id}`}
      saveLabel={verb}
      onClose={onClose}
      onSave={({ reason }) => submit('action.move', { actionId: action.id, expected, to, reason })}
    >
      <TextField control={form.control} name="reason" label={label} multiline />
    </FormSheet>
  );
}
