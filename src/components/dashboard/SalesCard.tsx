import type { Dashboard } from '@lotlight/domain/dashboard';
import { lazy, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonText } from '../../constants/text/common';
import { dashboardText } from '../../constants/text/dashboard';
import { sizes, space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useWidth } from '../../hooks/useWidth';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Section } from '../Section';
import { Skeleton } from '../Skeleton';

// The chart library is large, so the figures show before it is evaluated.
const SalesBars = lazy(async () => ({
  default: (await import('./SalesBars')).SalesBars,
}));

export function SalesCard({
  days,
}: {
  days: Dashboard['salesPerDay'] | undefined;
}) {
  const { date } = useFormat();
  const { width, onLayout } = useWidth();
  const withSales = days?.filter(day => day.count > 0) ?? [];
  const sold = withSales.reduce((sum, day) => sum + day.count, 0);
  const total = days
    ? dashboardText.salesTotal(sold, days.length)
    : commonText.loading;
  const inWords = [
    total,
    ...withSales.map(day => dashboardText.salesOn(date(day.date), day.count)),
  ].join(', ');
  const waiting = <Skeleton height={sizes.chart} />;
  return (
    <Section title={dashboardText.salesPerDay}>
      <Card accessible role="img" aria-label={inWords} style={styles.card}>
        <AppText variant="mono" color="textSecondary" style={styles.total}>
          {total}
        </AppText>
        <View aria-hidden onLayout={onLayout}>
          <Suspense fallback={waiting}>
            {days && width > 0 ? (
              <SalesBars days={days} width={width} />
            ) : (
              waiting
            )}
          </Suspense>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
  total: { margin: space.sm, marginBottom: 0 },
});
