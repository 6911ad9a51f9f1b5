import type { Passkey } from '@racetrack/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { AppButton, AppText, askToConfirm, GlyphButton, ListRow, Notice, Panel } from '@/components/ui';
import { useAddPasskey, usePasskeys, useRemovePasskey } from '@/hooks/use-passkeys';
import { useTask } from '@/hooks/use-task';
import { passkeysWorkHere } from '@/services/device/passkeys';
import { explainError } from '@/utils/explain-error';
import { dotted, showAge } from '@/utils/format';

export function PasskeyList() {
  const { data: passkeys, error, refetch } = usePasskeys();
  const add = useAddPasskey();
  const canAdd = passkeysWorkHere();
  return (
    <Panel title="Passkeys">
      <AppText variant="caption" tone="soft">
        {canAdd
          ? 'Sign in with your face, fingerprint or screen lock, in place of a code.'
          : 'This device cannot add one. It takes a recent system, and a server on HTTPS.'}
      </AppText>
      {error && (
        <Notice
          tone="neutral"
          message={explainError(error)}
          action={{ label: 'Try again', onPress: refetch }}
        />
      )}
      {passkeys?.map((passkey) => (
        <PasskeyRow key={passkey.id} passkey={passkey} />
      ))}
      {canAdd && (
        <AppButton kind="secondary" icon={Plus} label="Add a passkey" onPress={add.run} busy={add.busy} />
      )}
    </Panel>
  );
}

function PasskeyRow({ passkey: { id, name, createdAt, lastUsedAt } }: { passkey: Passkey }) {
  const removePasskey = useRemovePasskey();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const remove = useTask(async () => {
    const question = {
      title: 'Remove this passkey?',
      message: 'It will no longer sign you in. You can always use a code.',
      confirmLabel: 'Remove',
      danger: true,
    };
    if (await askToConfirm(question)) await removePasskey(id);
  });
  return (
    <ListRow
      kind="inset"
      icon={KeyRound}
      title={name}
      subtitle={dotted(
        `Added ${showAge(createdAt, timeZone)}`,
        lastUsedAt ? `last used ${showAge(lastUsedAt, timeZone)}` : 'never used',
      )}
      right={<GlyphButton icon={Trash} label={`Remove passkey ${name}`} onPress={remove.run} />}
    />
  );
}
