import { PERIOD_DAYS, type Dashboard } from '@lotlight/domain/dashboard';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { BarChart } from 'react-native-chart-kit/v2';
import { dashboardText } from '../../constants/text/dashboard';
import { colors, fonts, sizes, space, typography } from '../../constants/theme';

const GRID_LINES = 3;
const THEME = {
  background: colors.clear,
  plotBackground: colors.clear,
  grid: colors.hairlineStrong,
  axis: colors.hairlineStrong,
  text: colors.text,
  mutedText: colors.textSecondary,
  series: [colors.accent],
  typography: {
    fontFamily: fonts.mono,
    axisLabelSize: typography.micro.fontSize,
  },
  tooltip: {
    background: colors.raised,
    border: colors.hairlineStrong,
    text: colors.text,
    mutedText: colors.textSecondary,
  },
};

export interface SalesBarsProps {
  days: Dashboard['salesPerDay'];
  width: number;
}

export function SalesBars({ days, width }: SalesBarsProps) {
  const dayPattern = days.length > PERIOD_DAYS['7d'] ? 'MMM d' : 'EEE';
  // Any lower, and the grid would be drawn in halves of a car.
  const top = Math.max(GRID_LINES, ...days.map(day => day.count));
  return (
    <BarChart
      data={days.map(day => ({
        day: format(parseISO(day.date), dayPattern),
        sold: day.count,
      }))}
      xKey="day"
      series={[{ yKey: 'sold', label: dashboardText.sold }]}
      width={width}
      height={sizes.chart}
      theme={THEME}
      yDomain={[0, top]}
      yTickCount={GRID_LINES}
      barRadius={space.xs}
      legend={false}
      interaction="tap"
      tooltip={{ fontFamily: fonts.mono }}
    />
  );
}
