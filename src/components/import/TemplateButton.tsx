import { csvText } from '@racetrack/domain';
import Download from 'lucide-react-native/icons/download';
import { AppButton } from '@/components/ui';
import { useTask } from '@/hooks/use-task';
import { shareCsv } from '@/services/device/share';

/** The template holds headings alone: an example row would sooner or later be imported. */
export function TemplateButton({ title, columns }: { title: string; columns: readonly string[] }) {
  const save = useTask(() => shareCsv(title, csvText([columns])));
  return <AppButton kind="secondary" icon={Download} label="Get the template" onPress={save.run} />;
}
