import { compareText } from '@racetrack/domain';
import { getAllCountries, getAllTimezones, getCountry } from 'countries-and-timezones';
import { useMemo } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { ChoiceField, NumberField, TextField, type Choice } from '@/components/ui';

export interface CircuitValues {
  name: string;
  country: string | null;
  lengthM: number | null;
  timeZone: string;
}

const COUNTRIES: Choice[] = Object.values(getAllCountries())
  .map(({ id, name }) => ({ value: id, label: name, detail: id }))
  .sort((a, b) => compareText(a.label.normalize('NFD'), b.label.normalize('NFD')));

/** The country's own zones come first. The present one is kept, since a device may know it by an older name. */
function zoneChoices(country: string | null, present: string): Choice[] {
  const local = (country && getCountry(country)?.timezones) || [];
  return [...new Set([...local, present, ...Object.keys(getAllTimezones())])].map((zone) => ({
    value: zone,
    label: zone.replace(/_/g, ' '),
  }));
}

export function CircuitFields({ control }: { control: Control<CircuitValues> }) {
  const [country, timeZone] = useWatch({ control, name: ['country', 'timeZone'] });
  const zones = useMemo(() => zoneChoices(country, timeZone), [country, timeZone]);
  return (
    <>
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <ChoiceField control={control} name="country" label="Country" options={COUNTRIES} />
      <NumberField
        control={control}
        name="lengthM"
        label="Lap length in metres"
        hint="Assets are placed by metres from the start line."
      />
      <ChoiceField
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Times, due dates and reports follow the circuit's clock."
        options={zones}
      />
    </>
  );
}
