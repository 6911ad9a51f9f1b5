import { zodResolver } from '@hookform/resolvers/zod';
import {
  compareText,
  dayInZone,
  REPORT_LINK_DAYS,
  reportFields,
  shiftDay,
  type Page as Listed,
  type Report,
} from '@racetrack/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import {
  AppButton,
  AppText,
  CalendarField,
  FormMessage,
  Page,
  SectionTitle,
  showToast,
} from '@/components/ui';
import { useBackend } from '@/hooks/use-backend';
import { useCatchUp, useCircuit } from '@/hooks/use-circuit';
import { useRecords } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { ReportCard } from './ReportCard';

const USUAL_RANGE_DAYS = 30;

export function ReportsPage() {
  const backend = useBackend();
  const catchUp = useCatchUp();
  const { circuit, paths } = useCircuit();
  const reports = [...useRecords('report')].sort((a, b) => compareText(b.createdAt, a.createdAt));
  const path = `/circuits/${circuit.id}/exports`;
  const links = useQuery({
    queryKey: [path, reports.length],
    queryFn: () =>
      backend.request<Listed<Report & { url: string }>>({
        method: 'GET',
        path,
        query: { limit: reports.length },
      }),
    enabled: reports.length > 0,
  });
  const [today] = useState(() => dayInZone(Date.now(), circuit.timeZone));
  const form = useForm({
    resolver: zodResolver(reportFields),
    defaultValues: { from: shiftDay(today, 1 - USUAL_RANGE_DAYS), to: today },
  });
  const create = useSave(form, async (body) => {
    await backend.request({ method: 'POST', path, body, slow: true });
    await catchUp();
    showToast('The report is ready to share');
  });

  return (
    <Page
      title="Export report"
      subtitle={circuit.name}
      back={paths.home()}
      footer={
        <>
          <FormMessage control={form.control} />
          <AppButton grow label="Create report" busy={create.busy} onPress={create.run} />
        </>
      }
    >
      <AppText tone="soft">
        Condition changes, walks, findings, actions, incidents, grip and the audit trail, as a page to print
        with CSV files. Anyone who has its link can read it, names included, for {REPORT_LINK_DAYS} days.
      </AppText>
      <View className="flex-row flex-wrap gap-3">
        <CalendarField control={form.control} name="from" label="First day" className="min-w-40 flex-1" />
        <CalendarField control={form.control} name="to" label="Last day" className="min-w-40 flex-1" />
      </View>
      <SectionTitle title="Reports" aside={`Days in ${circuit.timeZone}`} />
      {reports.length === 0 && <AppText tone="muted">None yet. Choose the days, then create one.</AppText>}
      {reports.map((report) => (
        <ReportCard
          key={report.id}
          report={report}
          publicUrl={links.data?.items.find(({ id }) => id === report.id)?.url}
        />
      ))}
    </Page>
  );
}
