import { findingFields, latField, lngField } from '@racetrack/domain';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

export const findingForm = findingFields.omit({ lat: true, lng: true }).extend({
  position: z.object({ lat: latField, lng: lngField }, 'Tap the map where you saw it.'),
});

export type FindingForm = UseFormReturn<z.input<typeof findingForm>, unknown, z.output<typeof findingForm>>;
