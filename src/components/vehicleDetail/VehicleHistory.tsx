import type { VehicleEvent } from '@lotlight/domain/vehicle';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Gauge from 'lucide-react-native/icons/gauge';
import Handshake from 'lucide-react-native/icons/handshake';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { commonText } from '../../constants/text/common';
import { historyText } from '../../constants/text/vehicles';
import { radii, sizes, space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useVehicleHistory } from '../../hooks/useVehicles';
import { describeEvent } from '../../utils/vehicleHistory';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconDisc } from '../IconDisc';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { Skeleton } from '../Skeleton';

const MARKS = {
  created: { icon: Plus, tone: 'accent' },
  status: { icon: ArrowRightLeft, tone: 'amber' },
  sale: { icon: Handshake, tone: 'green' },
  price: { icon: Tag, tone: 'neutral' },
  mileage: { icon: Gauge, tone: 'neutral' },
  details: { icon: Pencil, tone: 'neutral' },
  removed: { icon: Trash, tone: 'red' },
  restored: { icon: ArchiveRestore, tone: 'accent' },
} as const;

export function VehicleHistory({ vehicleId }: { vehicleId: string }) {
  const history = useVehicleHistory(vehicleId);
  const events = history.data?.pages.flatMap(page => page.items);
  const load = () => (events ? history.fetchNextPage() : history.refetch());
  const failed = events ? history.isFetchNextPageError : history.isError;
  return (
    <Section title={historyText.title}>
      {history.isPending && (
        <Skeleton height={sizes.photoTile} radius={radii.tile} />
      )}
      {events && events.length > 0 && (
        <Card style={styles.events}>
          {events.map(event => (
            <HistoryLine key={event.id} event={event} />
          ))}
        </Card>
      )}
      {failed ? (
        <Notice
          tone="neutral"
          message={historyText.failed}
          action={{ label: commonText.retry, onPress: load }}
        />
      ) : (
        history.hasNextPage && (
          <Button
            compact
            variant="ghost"
            label={historyText.earlier}
            onPress={load}
          />
        )
      )}
    </Section>
  );
}

function HistoryLine({ event }: { event: VehicleEvent }) {
  const format = useFormat();
  const { title, detail } = describeEvent(event, format);
  const isSale = event.type === 'status' && event.toStatus === 'sold';
  const byline = [
    event.userName,
    event.imported && historyText.imported,
    format.dateTime(event.at),
  ];
  return (
    <View accessible style={styles.line}>
      <IconDisc {...MARKS[isSale ? 'sale' : event.type]} />
      <View style={styles.words}>
        <AppText variant="bodyStrong">{title}</AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
        <AppText variant="caption" color="textSecondary">
          {byline.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  events: { gap: space.lg },
  line: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: space.xxs },
});
