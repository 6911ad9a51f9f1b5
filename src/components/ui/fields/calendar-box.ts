export interface CalendarBoxProps {
  /** A date is `YYYY-MM-DD` and a time is `HH:mm`. Neither belongs to a zone. */
  mode?: 'date' | 'time';
  label: string;
  value: string | null;
  onChange: (value: string | null) => void;
  placeholder?: string;
  /** Offers to empty the box. A browser always does. */
  clearable?: boolean;
  invalid?: boolean;
}
