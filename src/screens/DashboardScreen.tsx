import { PERIODS, type Period } from '@lotlight/domain/dashboard';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { ChipRow } from '../components/ChipRow';
import { DashboardBody } from '../components/dashboard/DashboardBody';
import { DashboardSkeleton } from '../components/dashboard/DashboardSkeleton';
import { FailedState } from '../components/FailedState';
import { Notice } from '../components/Notice';
import { PullToRefresh } from '../components/PullToRefresh';
import { Screen } from '../components/Screen';
import { dashboardText } from '../constants/text/dashboard';
import { space } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { useDashboard } from '../hooks/useDashboard';
import { useFormat } from '../hooks/useFormat';

const PERIOD_OPTIONS = PERIODS.map(value => ({
  value,
  label: dashboardText.periods[value],
}));

export function DashboardScreen() {
  const [period, setPeriod] = useState<Period>('today');
  const { figures, salesPerDay, error, countedAt, refresh } =
    useDashboard(period);
  const format = useFormat();
  const paddingBottom = useBottomInset();
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);

  return (
    <Screen>
      <ScrollView
        ref={scroller}
        contentContainerStyle={[styles.page, { paddingBottom }]}
        refreshControl={<PullToRefresh onRefresh={refresh} />}
      >
        <View style={styles.heading}>
          <View style={styles.titles}>
            <AppText variant="kicker">{format.longDay(format.today())}</AppText>
            <AppText variant="headline">{dashboardText.title}</AppText>
          </View>
          <ChipRow
            wrap
            label={dashboardText.period}
            options={PERIOD_OPTIONS}
            value={period}
            onChange={setPeriod}
          />
        </View>
        {figures && error && (
          <Notice
            tone="neutral"
            message={dashboardText.asOf(format.dateTime(countedAt))}
          />
        )}
        {figures && (
          <DashboardBody figures={figures} salesPerDay={salesPerDay} />
        )}
        {!figures &&
          (error ? (
            <FailedState error={error} onRetry={refresh} />
          ) : (
            <DashboardSkeleton />
          ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.sm,
    columnGap: space.xl,
  },
  titles: { flexShrink: 1, gap: space.xs },
});
