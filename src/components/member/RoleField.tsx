import { ROLE_LABELS, type Role } from '@racetrack/domain';
import { useWatch, type Control } from 'react-hook-form';
import { ChipsField, choicesFrom } from '@/components/ui';

export interface MemberValues {
  email: string;
  role: Role;
}

const ROLE_DUTIES: Record<Role, string> = {
  admin: 'Does everything: assets, members, sectors, imports and reports. Verifies finished work.',
  inspector: 'Walks the track, sets conditions, reports findings and creates actions.',
  assignee: 'Carries out the actions assigned to them, and adds the evidence.',
  viewer: 'Reads the circuit and its published walks. Can log incidents.',
};

export function RoleField({ control }: { control: Control<MemberValues> }) {
  const role = useWatch({ control, name: 'role' });
  return (
    <ChipsField
      control={control}
      name="role"
      label="Role"
      hint={ROLE_DUTIES[role]}
      options={choicesFrom(ROLE_LABELS)}
    />
  );
}
