import type { LeadSummary } from '@lotlight/domain/lead';
import Car from 'lucide-react-native/icons/car';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { leadText } from '../../constants/text/leads';
import { colors, radii, sizes, space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { arePropsShallowEqual } from '../../utils/arePropsShallowEqual';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Touchable } from '../Touchable';
import { VehicleStatusBadge } from '../vehicles/VehicleStatusBadge';
import { LeadBadges } from './LeadBadges';

export interface LeadRowProps {
  lead: LeadSummary;
  selected: boolean;
  onPress: (leadId: string) => void;
}

function Row({ lead, selected, onPress }: LeadRowProps) {
  const { ago } = useFormat();
  const now = useNow();
  return (
    <Touchable
      testID="lead-row"
      onPress={() => onPress(lead.id)}
      style={[styles.row, selected && styles.selected]}
    >
      <View style={styles.line}>
        {lead.waitingSince !== null && <View style={styles.dot} />}
        <AppText variant="title" numberOfLines={1} style={styles.fill}>
          {lead.buyerName}
        </AppText>
        <AppText variant="monoSmall" color="textSecondary">
          {ago(lead.inquiredAt, now)}
        </AppText>
      </View>
      <CarLine lead={lead} />
      {lead.message ? (
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {lead.message.replace(/\s+/g, ' ')}
        </AppText>
      ) : null}
      <View style={[styles.line, styles.footer]}>
        <LeadBadges lead={lead} now={now} />
        <AppText
          variant="caption"
          color="textHint"
          numberOfLines={1}
          style={[styles.fill, styles.aside]}
        >
          {lead.assigneeName ?? lead.source}
        </AppText>
      </View>
    </Touchable>
  );
}

export const LeadRow = memo(Row, arePropsShallowEqual);

function CarLine({
  lead: { vehicleId, vehicleTitle, vehicleStatus },
}: Pick<LeadRowProps, 'lead'>) {
  return (
    <View style={styles.line}>
      <View>
        <Car size={sizes.iconSmall} color={colors.textSecondary} />
      </View>
      <AppText
        variant="label"
        color={vehicleTitle ? 'text' : 'textHint'}
        numberOfLines={1}
        style={styles.shrink}
      >
        {vehicleTitle ?? leadText.noCar}
      </AppText>
      {vehicleTitle !== null && !vehicleId && (
        <Badge label={leadText.notInStock} />
      )}
      {vehicleStatus && vehicleStatus !== 'available' && (
        <VehicleStatusBadge status={vehicleStatus} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    marginBottom: space.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.row,
    borderWidth: sizes.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.raised },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  footer: { flexWrap: 'wrap', marginTop: space.xs },
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  aside: { minWidth: sizes.touch, textAlign: 'right' },
});
