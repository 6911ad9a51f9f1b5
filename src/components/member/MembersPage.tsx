import { counted, currentMembers, memberName, ROLE_LABELS, type Member } from '@racetrack/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { AppButton, ListRow, Notice, Page, Pill } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecordsView } from '@/hooks/use-records';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { dotted } from '@/utils/format';
import { InviteSheet } from './InviteSheet';
import { MemberSheet } from './MemberSheet';

export function MembersPage() {
  const { circuit, actor, paths } = useCircuit();
  const members = currentMembers(useRecordsView());
  const { online } = useSyncStatus();
  const [inviting, setInviting] = useState(false);
  const [chosen, setChosen] = useState<Member | null>(null);
  return (
    <Page
      title="Members"
      subtitle={dotted(circuit.name, counted(members.length, 'person', 'people'))}
      back={paths.home()}
      footer={<AppButton grow icon={UserPlus} label="Invite member" onPress={() => setInviting(true)} />}
    >
      {!online && <Notice tone="monitor" message="You are offline. Changing members needs a connection." />}
      <View className="gap-2">
        {members.map((member) => (
          <ListRow
            key={member.id}
            title={memberName(member)}
            subtitle={dotted(
              member.userId === actor.userId && 'You',
              member.name && member.email,
              member.status === 'invited' && 'Invited, not signed in yet',
            )}
            right={
              <Pill tone={member.role === 'admin' ? 'info' : 'neutral'} label={ROLE_LABELS[member.role]} />
            }
            onPress={() => setChosen(member)}
          />
        ))}
      </View>
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
      {chosen && <MemberSheet member={chosen} onClose={() => setChosen(null)} />}
    </Page>
  );
}
