import type { Dashboard } from '@lotlight/domain/dashboard';
import { BarChart } from 'react-native-chart-kit/v2';
import { dashboardText } from '../../constants/text/dashboard';
import { colors, fonts, sizes, space, typography } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';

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
  const { date } = useFormat();
  // An even top keeps the middle grid line on a whole number of cars.
  const top = 2 * Math.ceil(Math.max(1, ...days.map(day => day.count)) / 2);
  return (
    <BarChart
      data={days.map(day => ({ day: date(day.date), sold: day.count }))}
      xKey="day"
      series={[{ yKey: 'sold', label: dashboardText.sold }]}
      width={width}
      height={sizes.chart}
      theme={THEME}
      yDomain={[0, top]}
      yTickCount={3}
      formatYLabel={value => (Number.isInteger(value) ? String(value) : '')}
      barRadius={space.xs}
      legend={false}
      interaction="tap"
      tooltip
    />
  );
}
