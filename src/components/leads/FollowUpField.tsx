import { shiftDay } from '@lotlight/domain/calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { leadText } from '../../constants/text/leads';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { Chip } from '../Chip';
import { DateSheet } from '../DateSheet';
import { FieldFrame } from '../FieldFrame';

export interface FollowUpFieldProps {
  value: string | null;
  onChange: (day: string | null) => void;
}

/** One tap sets a day, and a tap on the chosen one clears it. */
export function FollowUpField({ value, onChange }: FollowUpFieldProps) {
  const { today, date } = useFormat();
  const [picking, setPicking] = useState(false);
  const choices = leadText.followUpChoices.map(({ days, label }) => ({
    label,
    day: shiftDay(today(), days),
  }));
  const picked = choices.some(({ day }) => day === value) ? null : value;

  return (
    <FieldFrame label={leadText.followUp}>
      <View role="group" aria-label={leadText.followUp} style={styles.choices}>
        {choices.map(({ label, day }) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            selected={day === value}
            onPress={() => onChange(day === value ? null : day)}
          />
        ))}
        <Chip
          role={picked ? 'checkbox' : 'button'}
          icon={CalendarDays}
          label={picked ? date(picked) : leadText.pickDate}
          selected={picked !== null}
          onPress={() => (picked ? onChange(null) : setPicking(true))}
        />
      </View>
      <DateSheet
        visible={picking}
        title={leadText.followUp}
        value={value}
        min={today()}
        onSelect={onChange}
        onClose={() => setPicking(false)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
