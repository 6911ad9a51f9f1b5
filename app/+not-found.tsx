import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { AppButton, BlankState, Page } from '@/components/ui';

export default function NotFoundRoute() {
  return (
    <Page title="Not found" back="/">
      <BlankState
        icon={Signpost}
        title="There is no such page"
        message="The link may be mistyped or out of date."
      >
        <AppButton label="Go to your circuits" onPress={() => router.replace('/')} />
      </BlankState>
    </Page>
  );
}
