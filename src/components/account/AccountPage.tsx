import { counted } from '@racetrack/domain';
import LogOut from 'lucide-react-native/icons/log-out';
import { useForm } from 'react-hook-form';
import { PasskeyList } from '@/components/passkey/PasskeyList';
import {
  AppButton,
  askToConfirm,
  FormMessage,
  Page,
  Panel,
  showToast,
  SwitchRow,
  TextField,
} from '@/components/ui';
import { useSave } from '@/hooks/use-save';
import { useSession } from '@/hooks/use-session';
import { useUnsentCount } from '@/hooks/use-sync-status';
import { useTask } from '@/hooks/use-task';
import { choosePalette, usePaletteName } from '@/theme/use-palette';

function NamePanel() {
  const { user, rename } = useSession();
  const form = useForm({ defaultValues: { name: user?.name ?? '' } });
  const save = useSave(form, async (values) => {
    await rename(values.name);
    form.reset(values);
    showToast('Name saved');
  });
  return (
    <Panel>
      <TextField
        control={form.control}
        name="name"
        label="Your name"
        hint="Shown beside everything that you record."
        autoComplete="name"
        onSubmitEditing={() => save.run()}
      />
      <FormMessage control={form.control} />
      {form.formState.isDirty && <AppButton label="Save name" onPress={save.run} busy={save.busy} />}
    </Panel>
  );
}

export function AccountPage() {
  const { user, signOut } = useSession();
  const unsent = useUnsentCount();
  const isDaylight = usePaletteName() === 'daylight';

  const leave = useTask(async () => {
    const confirmed = await askToConfirm({
      title: unsent > 0 ? `Sign out with ${counted(unsent, 'change')} not sent?` : 'Sign out?',
      message:
        unsent > 0
          ? 'Unsent work stays on this device, and nobody else sees it until you sign in here again.'
          : 'You will need a connection to sign in again.',
      confirmLabel: 'Sign out',
      danger: unsent > 0,
    });
    if (confirmed) await signOut();
  });

  return (
    <Page
      title="Account"
      subtitle={user?.email}
      back="/"
      footer={<AppButton grow kind="secondary" icon={LogOut} label="Sign out" onPress={leave.run} />}
    >
      <NamePanel />
      <PasskeyList />
      <Panel>
        <SwitchRow
          label="Daylight"
          hint="Dark on white, for work in the sun."
          value={isDaylight}
          onChange={(on) => choosePalette(on ? 'daylight' : 'night')}
        />
      </Panel>
    </Page>
  );
}
