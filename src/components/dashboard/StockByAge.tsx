import type { Dashboard } from '@lotlight/domain/dashboard';
import type { AgeBand } from '@lotlight/domain/vehicle';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { dashboardText } from '../../constants/text/dashboard';
import { colors, radii, sizes, space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Section } from '../Section';
import { Touchable } from '../Touchable';

const BAND_COLORS: Record<AgeBand, string> = {
  '0-30': colors.green,
  '31-60': colors.accent,
  '61-90': colors.amber,
  'over-90': colors.red,
};

export interface StockByAgeProps {
  bands: Dashboard['stockByAge'];
  onOpen: (band: AgeBand) => void;
}

export function StockByAge({ bands, onOpen }: StockByAgeProps) {
  const { money } = useFormat();
  const totalCents = bands.reduce((sum, band) => sum + band.valueCents, 0);
  return (
    <Section title={dashboardText.stockByAge}>
      <Card flush>
        <AppText variant="mono" color="textSecondary" style={styles.total}>
          {dashboardText.stockValue(money(totalCents))}
        </AppText>
        <View style={styles.shares}>
          {bands.map(
            ({ band, count }) =>
              count > 0 && (
                <View
                  key={band}
                  style={{ flex: count, backgroundColor: BAND_COLORS[band] }}
                />
              ),
          )}
        </View>
        {bands.map(({ band, count, valueCents }) => (
          <Touchable key={band} onPress={() => onOpen(band)} style={styles.row}>
            <View
              style={[styles.dot, { backgroundColor: BAND_COLORS[band] }]}
            />
            <View style={styles.words}>
              <View style={styles.names}>
                <AppText variant="bodyStrong">
                  {dashboardText.ageBands[band]}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                  {dashboardText.vehicles(count)}
                </AppText>
              </View>
              <AppText variant="mono">{money(valueCents)}</AppText>
            </View>
            <ChevronRight size={sizes.icon} color={colors.textHint} />
          </Touchable>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  total: { marginHorizontal: space.lg, marginVertical: space.md },
  shares: {
    height: space.row,
    flexDirection: 'row',
    gap: space.xxs,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  dot: { width: space.row, height: space.row, borderRadius: radii.pill },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  names: { flexShrink: 1 },
});
