import type { LeadActivity } from '@lotlight/domain/lead';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { activityLook } from './activityLook';

export interface ActivityRowProps {
  activity: LeadActivity;
  buyerName: string;
  onPress: () => void;
}

/** An activity among those of other leads, under its buyer's name. */
export function ActivityRow({
  activity,
  buyerName,
  onPress,
}: ActivityRowProps) {
  const { ago } = useFormat();
  const { icon, tone, title } = activityLook(activity);
  const now = useNow();
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={buyerName}
      detail={[title, activity.userName].filter(Boolean).join(' · ')}
      trailing={
        <AppText variant="monoSmall" color="textSecondary">
          {ago(activity.at, now)}
        </AppText>
      }
      onPress={onPress}
    />
  );
}
