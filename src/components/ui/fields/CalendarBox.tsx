import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { usePaletteName } from '@/theme/use-palette';
import { showDay } from '@/utils/format';
import { AppButton } from '../AppButton';
import { GlyphButton } from '../GlyphButton';
import { Sheet } from '../Sheet';
import type { CalendarBoxProps } from './calendar-box';
import { PickerBox } from './PickerBox';

// The pickers deal in instants. Running them in UTC, which has no clock changes, keeps the digits as they were picked.
const MODES = {
  date: {
    icon: Calendar,
    prompt: 'Choose a date',
    iso: (day: string) => `${day}T12:00:00Z`,
    digits: [0, 10],
  },
  time: {
    icon: Clock,
    prompt: 'Choose a time',
    iso: (time: string) => `2000-01-01T${time}:00Z`,
    digits: [11, 16],
  },
};

const deviceClockAsUtc = (): Date => new Date(Date.now() - new Date().getTimezoneOffset() * 60_000);

export function CalendarBox(props: CalendarBoxProps) {
  const { mode = 'date', label, value, onChange, placeholder, clearable, invalid } = props;
  const { icon, prompt, iso, digits } = MODES[mode];
  const themeVariant = usePaletteName() === 'night' ? 'dark' : 'light';
  const [picking, setPicking] = useState<Date | null>(null);

  function choose(picked: Date): void {
    setPicking(null);
    onChange(picked.toISOString().slice(...digits));
  }

  function open(): void {
    const start = value ? new Date(iso(value)) : deviceClockAsUtc();
    if (Platform.OS !== 'android') return setPicking(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      timeZoneName: 'UTC',
      is24Hour: true,
      onValueChange: (_, picked) => choose(picked),
    });
  }

  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <PickerBox
          label={label}
          icon={icon}
          shown={value && mode === 'date' ? showDay(value) : (value ?? undefined)}
          placeholder={placeholder ?? prompt}
          invalid={invalid}
          onPress={open}
        />
      </View>
      {clearable && value ? (
        <GlyphButton icon={X} label={`Clear ${label}`} onPress={() => onChange(null)} />
      ) : null}
      {picking && (
        <Sheet
          title={label}
          onClose={() => setPicking(null)}
          footer={<AppButton grow label="Done" onPress={() => choose(picking)} />}
        >
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={picking}
            timeZoneName="UTC"
            themeVariant={themeVariant}
            onValueChange={(_, picked) => setPicking(picked)}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </View>
  );
}
