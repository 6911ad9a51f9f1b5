import {
  counted,
  dayField,
  dayInZone,
  INCIDENT_TYPE_LABELS,
  incidentsBetween,
  latestIncidentsFirst,
  shiftDay,
  tallyIncidents,
  type CalendarDay,
} from '@racetrack/domain';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { CircuitMap } from '@/components/map/CircuitMap';
import { BlankState, CalendarBox, Chip, ChipRow, FieldFrame, Page } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecords, useRecordsView } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import { CORNERS } from '@/theme/tokens';
import { TallyPanel } from './TallyPanel';

const MAP_STYLE = { height: 280, borderRadius: CORNERS.card, overflow: 'hidden' } as const;

const isDay = (day: CalendarDay | null): day is CalendarDay => dayField.safeParse(day).success;

export function IncidentAnalysisPage() {
  const { circuit, paths } = useCircuit();
  const { timeZone } = circuit;
  const records = useRecordsView();
  const incidents = useRecords('incident');
  const today = useToday(timeZone);
  const earliest = latestIncidentsFirst(incidents).at(-1);
  const starts = {
    '30 days': shiftDay(today, -29),
    '12 months': shiftDay(today, -364),
    'All time': earliest ? dayInZone(earliest.occurredAt, timeZone) : today,
  };
  const [from, setFrom] = useState<CalendarDay | null>(starts['12 months']);
  const [to, setTo] = useState<CalendarDay | null>(today);
  const inRange = useMemo(
    () => (isDay(from) && isDay(to) && from <= to ? incidentsBetween(incidents, from, to, timeZone) : null),
    [incidents, from, to, timeZone],
  );
  const fromError = isDay(from) ? undefined : 'Choose the first day.';
  const toError = inRange || fromError ? undefined : 'Choose a day on or after the first.';

  return (
    <Page
      title="Incident analysis"
      subtitle={inRange ? counted(inRange.length, 'incident') : circuit.name}
      back={paths.incidents}
    >
      <ChipRow>
        {Object.entries(starts).map(([label, start]) => (
          <Chip
            key={label}
            single
            label={label}
            selected={from === start && to === today}
            onPress={() => {
              setFrom(start);
              setTo(today);
            }}
          />
        ))}
      </ChipRow>
      <View className="flex-row gap-2">
        <FieldFrame label="From" error={fromError} className="flex-1">
          <CalendarBox label="From" value={from} onChange={setFrom} invalid={Boolean(fromError)} />
        </FieldFrame>
        <FieldFrame label="To" error={toError} className="flex-1">
          <CalendarBox label="To" value={to} onChange={setTo} invalid={Boolean(toError)} />
        </FieldFrame>
      </View>
      {inRange?.length === 0 && (
        <BlankState icon={CalendarSearch} title="No incidents in these dates" message="Try a longer range." />
      )}
      {inRange && inRange.length > 0 && (
        <>
          <CircuitMap label="Where incidents happened" style={MAP_STYLE} heat={inRange} interactive={false} />
          <TallyPanel
            title="By sector"
            rows={tallyIncidents(inRange, 'sectorId').map((row) => ({
              ...row,
              label: records.get('sector', row.key)?.name ?? '',
            }))}
          />
          <TallyPanel
            title="By type"
            rows={tallyIncidents(inRange, 'type').map((row) => ({
              ...row,
              label: INCIDENT_TYPE_LABELS[row.key],
            }))}
          />
        </>
      )}
    </Page>
  );
}
