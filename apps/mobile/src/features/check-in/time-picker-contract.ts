export interface TimePickerProps {
  label: string;
  at: number;
  /** A local time of day as "HH:MM". */
  onChange: (time: string) => void;
}
