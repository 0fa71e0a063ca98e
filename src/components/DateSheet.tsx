import { Calendar, type CalendarProps } from './Calendar';
import { Sheet } from './Sheet';

export interface DateSheetProps extends CalendarProps {
  visible: boolean;
  title: string;
  onClose: () => void;
}

export function DateSheet({
  visible,
  title,
  onClose,
  onSelect,
  ...calendar
}: DateSheetProps) {
  const handleSelect = (day: string) => {
    onClose();
    onSelect(day);
  };
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <Calendar {...calendar} onSelect={handleSelect} />
    </Sheet>
  );
}
