import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { clamp } from 'date-fns/clamp';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonText } from '../constants/text/common';
import { colors, radii, sizes, space } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/** Every day here is written YYYY-MM-DD. */
export interface CalendarProps {
  value: string | null | undefined;
  min?: string;
  max?: string;
  onSelect: (day: string) => void;
}

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
// Always six rows, so that the sheet keeps its height from month to month.
const WEEKS = [0, 1, 2, 3, 4, 5];
const MAX_TEXT_SCALE = 1.5;

const dayOf = (date: Date) => format(date, 'yyyy-MM-dd');

export function Calendar({
  value,
  min = '1900-01-01',
  max = '9999-12-31',
  onSelect,
}: CalendarProps) {
  const [month, setMonth] = useState(() =>
    startOfMonth(
      clamp(value ? parseISO(value) : new Date(), {
        start: parseISO(min),
        end: parseISO(max),
      }),
    ),
  );
  const firstCell = startOfWeek(month);

  const renderCell = (date: Date) => {
    const day = dayOf(date);
    if (!isSameMonth(date, month)) {
      return <View key={day} style={styles.cell} />;
    }
    const chosen = day === value;
    return (
      <Touchable
        key={day}
        role="radio"
        aria-label={format(date, 'EEEE, MMMM d, yyyy')}
        aria-checked={chosen}
        disabled={day < min || day > max}
        onPress={() => onSelect(day)}
        style={[styles.cell, chosen && styles.chosen]}
      >
        <AppText
          variant="mono"
          color={chosen ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {date.getDate()}
        </AppText>
      </Touchable>
    );
  };

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={commonText.previousMonth}
          disabled={dayOf(month) <= min}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText variant="title" aria-live="polite" style={styles.label}>
          {format(month, 'MMMM yyyy')}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={commonText.nextMonth}
          disabled={dayOf(addMonths(month, 1)) > max}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map(weekday => (
          <AppText key={weekday} variant="kicker" style={styles.label}>
            {format(addDays(firstCell, weekday), 'EEEEE')}
          </AppText>
        ))}
      </View>
      {WEEKS.map(week => (
        <View key={week} style={styles.row}>
          {WEEKDAYS.map(weekday =>
            renderCell(addDays(firstCell, week * WEEKDAYS.length + weekday)),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, paddingVertical: space.sm, textAlign: 'center' },
  cell: {
    flex: 1,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  chosen: { backgroundColor: colors.accent },
});
