import { dayField, type CalendarDay } from '@racetrack/domain';
import { useState } from 'react';
import { AppButton, CalendarBox, FieldFrame, Sheet } from '@/components/ui';

const LABEL = 'Condition as of';

interface PastDayFieldProps {
  day: CalendarDay | null;
  today: CalendarDay;
  onChange: (day: CalendarDay | null) => void;
}

export function PastDayField({ day, today, onChange }: PastDayFieldProps) {
  // A browser reports the year 2026 as 0002, 0020 and 0202 while it is typed.
  const [typed, setTyped] = useState(day);
  const error = typed && typed > today ? 'Choose today or an earlier day.' : undefined;

  function change(value: string | null): void {
    setTyped(value);
    const chosen = dayField.safeParse(value).data;
    onChange(chosen && chosen < today ? chosen : null);
  }

  return (
    <FieldFrame label={LABEL} hint="What the register said when that day ended." error={error}>
      <CalendarBox
        label={LABEL}
        value={typed}
        onChange={change}
        placeholder="Today"
        clearable
        invalid={Boolean(error)}
      />
    </FieldFrame>
  );
}

/** The field by itself, for those who would not look for it at the foot of the filters. */
export function PastDaySheet({ onClose, ...field }: PastDayFieldProps & { onClose: () => void }) {
  return (
    <Sheet
      title="Look at a past day"
      onClose={onClose}
      footer={<AppButton grow label="Done" onPress={onClose} />}
    >
      <PastDayField {...field} />
    </Sheet>
  );
}
