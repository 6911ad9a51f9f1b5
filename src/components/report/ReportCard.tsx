import { dayInZone, reportLinkState, reportPath, type Report } from '@racetrack/domain';
import { Linking } from 'react-native';
import { AppButton, AppText, askToConfirm, ButtonRow, Panel, Pill, showToast } from '@/components/ui';
import { useBackend } from '@/hooks/use-backend';
import { useByline } from '@/hooks/use-byline';
import { useCatchUp, useCircuit } from '@/hooks/use-circuit';
import { useTask } from '@/hooks/use-task';
import { shareLink } from '@/services/device/share';
import { showDay } from '@/utils/format';

const CLOSED_WORDS = { revoked: 'Revoked', expired: 'Expired' };

interface ReportCardProps {
  report: Report;
  /** The link at the server's public address, which may not be the one by which this device reaches it. */
  publicUrl?: string;
}

export function ReportCard({ report, publicUrl }: ReportCardProps) {
  const backend = useBackend();
  const catchUp = useCatchUp();
  const byline = useByline();
  const { circuit } = useCircuit();
  const state = reportLinkState(report, new Date().toISOString());
  const range = `${showDay(report.from)} to ${showDay(report.to)}`;
  const url = backend.urlOf(reportPath(report));

  const open = useTask(() => Linking.openURL(url));
  const share = useTask(async () => {
    if ((await shareLink(`${circuit.name}: history from ${range}`, publicUrl ?? url)) === 'copied')
      showToast('Link copied');
  });
  const revoke = useTask(async () => {
    const isSure = await askToConfirm({
      title: 'Revoke this link?',
      message: 'Nobody will be able to open it again. Copies that people have saved stay with them.',
      confirmLabel: 'Revoke link',
      danger: true,
    });
    if (!isSure) return;
    await backend.request({ method: 'DELETE', path: `/circuits/${circuit.id}/exports/${report.id}` });
    await catchUp();
    showToast('Link revoked');
  });

  return (
    <Panel title={range} aside={state === 'live' ? undefined : <Pill label={CLOSED_WORDS[state]} />}>
      <AppText variant="caption" tone="soft" className="-mt-2">
        {byline(report.createdBy, report.createdAt)}
        {state === 'live' &&
          `\nThe link works until ${showDay(dayInZone(report.expiresAt, circuit.timeZone))}.`}
      </AppText>
      {state === 'live' && (
        <ButtonRow>
          <AppButton grow kind="secondary" label="Share" spokenLabel="Share link" onPress={share.run} />
          <AppButton grow kind="secondary" label="Open" onPress={open.run} />
          <AppButton grow kind="danger" label="Revoke" busy={revoke.busy} onPress={revoke.run} />
        </ButtonRow>
      )}
    </Panel>
  );
}
