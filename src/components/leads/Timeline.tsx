import type { LeadActivity } from '@lotlight/domain/lead';
import { StyleSheet, View } from 'react-native';
import { commonText } from '../../constants/text/common';
import { leadText } from '../../constants/text/leads';
import { colors, radii, sizes, space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useTimeline } from '../../hooks/useLeads';
import { AppText } from '../AppText';
import { IconDisc } from '../IconDisc';
import { Notice } from '../Notice';
import { Skeleton } from '../Skeleton';
import { activityLook } from './activityLook';
import { LongText } from './LongText';

export function Timeline({ leadId }: { leadId: string }) {
  const { data: activities, error, refetch } = useTimeline(leadId);
  if (!activities) {
    return error ? (
      <Notice
        tone="amber"
        message={leadText.timelineFailed}
        action={{ label: commonText.retry, onPress: refetch }}
      />
    ) : (
      <Skeleton height={sizes.emblem} radius={radii.row} />
    );
  }
  return (
    <View role="list" aria-label={leadText.activity} style={styles.timeline}>
      {activities.map((activity, index) => (
        <Entry
          key={activity.id}
          activity={activity}
          isLast={index === activities.length - 1}
        />
      ))}
    </View>
  );
}

function Entry({
  activity,
  isLast,
}: {
  activity: LeadActivity;
  isLast: boolean;
}) {
  const { dateTime } = useFormat();
  const { icon, tone, title, quote } = activityLook(activity);
  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.rail}>
        <IconDisc icon={icon} tone={tone} />
        {!isLast && <View style={styles.thread} />}
      </View>
      <View style={styles.words}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {[activity.userName, dateTime(activity.at)]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
        {quote ? (
          <View style={styles.quote}>
            <LongText text={quote} />
          </View>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { marginTop: space.sm },
  entry: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  thread: {
    flex: 1,
    width: sizes.hairline,
    marginVertical: space.xs,
    backgroundColor: colors.hairlineStrong,
  },
  words: { flex: 1, paddingBottom: space.gutter },
  quote: {
    marginTop: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.row,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
});
