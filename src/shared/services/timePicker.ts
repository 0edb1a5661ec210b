/** A local time, with `hour` in 0..23. */
export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** The system's time picker. It is open while mounted, so both callbacks must unmount it. */
export interface TimePickerProps {
  title: string;
  initialTime: TimeOfDay;
  onConfirm: (time: TimeOfDay) => void;
  onCancel: () => void;
}
