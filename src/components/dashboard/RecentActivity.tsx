import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { dashboardText } from '../../constants/text/dashboard';
import { radii, sizes } from '../../constants/theme';
import { useOnline } from '../../hooks/useOnline';
import type { DashboardFigures } from '../../services/dashboard';
import { Card } from '../Card';
import { ActivityRow } from '../leads/ActivityRow';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { Skeleton } from '../Skeleton';

export interface RecentActivityProps {
  activities: DashboardFigures['recentActivity'];
  onOpen: (leadId: string) => void;
}

export function RecentActivity({ activities, onOpen }: RecentActivityProps) {
  const online = useOnline();
  return (
    <Section title={dashboardText.recentActivity}>
      {!activities && online ? (
        <Skeleton height={sizes.chart} radius={radii.tile} />
      ) : (
        <Card flush>
          {!activities && (
            <ListRow
              icon={CloudOff}
              title={dashboardText.activityNotKept}
              detail={dashboardText.activityNotKeptDetail}
            />
          )}
          {activities?.length === 0 && (
            <ListRow
              icon={MessagesSquare}
              title={dashboardText.noActivity}
              detail={dashboardText.noActivityDetail}
            />
          )}
          {activities?.map(activity => (
            <ActivityRow
              key={activity.id}
              activity={activity}
              buyerName={activity.buyerName}
              onPress={() => onOpen(activity.leadId)}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}
