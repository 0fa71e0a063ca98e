import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { fieldLabels, vehicleFormText } from '../../constants/text/vehicleForm';
import { useFormat } from '../../hooks/useFormat';
import { DateSheet } from '../DateSheet';
import { SelectField } from '../SelectField';

type DayName = 'inStockOn' | 'soldAt';

/** Today, which a blank stands for, or an earlier day. */
export function DayField({ name }: { name: DayName }) {
  const { field, fieldState } = useController<Record<DayName, string>>({
    name,
  });
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const today = format.today();
  const day = field.value || today;
  return (
    <>
      <SelectField
        label={fieldLabels[name]}
        icon={CalendarDays}
        value={day === today ? vehicleFormText.today : format.date(day)}
        error={fieldState.error?.message}
        onPress={() => setPicking(true)}
      />
      <DateSheet
        visible={picking}
        title={fieldLabels[name]}
        value={day}
        max={today}
        onSelect={field.onChange}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
