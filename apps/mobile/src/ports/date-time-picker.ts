/** The picker is open for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** YYYY-MM-DD or HH:mm, depending on `mode`. */
  initialValue: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
