import type { LeadActivity } from '@lotlight/domain/lead';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../AppText';
import { IconDisc } from '../IconDisc';
import { Touchable } from '../Touchable';
import { activityLook } from './activityLook';

export interface ActivityRowProps {
  activity: LeadActivity;
  buyerName: string;
  onPress: () => void;
}

/** A row of the dashboard's recent activity, titled with `buyerName`. */
export function ActivityRow({
  activity,
  buyerName,
  onPress,
}: ActivityRowProps) {
  const { ago } = useFormat();
  const { icon, tone, title } = activityLook(activity);
  const now = useNow();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconDisc icon={icon} tone={tone} />
      <View style={styles.fill}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {buyerName}
          </AppText>
          <AppText variant="monoSmall" color="textSecondary">
            {ago(activity.at, now)}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {[title, activity.userName].filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.row,
  },
  fill: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  name: { flexShrink: 1 },
});
