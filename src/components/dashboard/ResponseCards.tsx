import Hourglass from 'lucide-react-native/icons/hourglass';
import Timer from 'lucide-react-native/icons/timer';
import { dashboardText } from '../../constants/text/dashboard';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { DashboardFigures } from '../../services/dashboard';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Columns } from './Columns';

export interface ResponseCardsProps {
  figures: DashboardFigures;
  onOpenLeads: () => void;
}

export function ResponseCards({
  figures: { leadsWaiting, medianResponseSeconds: median },
  onOpenLeads,
}: ResponseCardsProps) {
  const { number, duration } = useFormat();
  return (
    <Columns
      gap={space.row}
      first={
        <Card flush>
          <ListRow
            icon={Hourglass}
            tone={leadsWaiting ? 'amber' : 'neutral'}
            title={dashboardText.leadsWaiting}
            detail={dashboardText.leadsWaitingDetail(leadsWaiting)}
            trailing={
              <AppText variant="price" color={leadsWaiting ? 'amber' : 'text'}>
                {number(leadsWaiting)}
              </AppText>
            }
            onPress={onOpenLeads}
          />
        </Card>
      }
      second={
        <Card flush>
          <ListRow
            icon={Timer}
            title={dashboardText.responseTime}
            detail={
              median === null
                ? dashboardText.noResponses
                : dashboardText.responseTimeDetail
            }
            trailing={
              median !== null && (
                <AppText variant="price">{duration(median)}</AppText>
              )
            }
          />
        </Card>
      }
    />
  );
}
