/** A dialog that is open while it is mounted. */
export interface DateTimeDialogProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  minimumDate?: Date;
  /** Receives null when the learner cancels. */
  onClose: (value: Date | null) => void;
}
