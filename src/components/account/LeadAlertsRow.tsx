import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { settingsText } from '../../constants/text/settings';
import { colors, radii, sizes, space } from '../../constants/theme';
import { useLeadAlerts } from '../../hooks/useAccount';
import { ListRow } from '../ListRow';

/** The whole row is the switch, which makes it an easy target. */
export function LeadAlertsRow() {
  const { enabled, toggle } = useLeadAlerts();
  return (
    <ListRow
      role="switch"
      aria-checked={enabled}
      icon={Bell}
      title={settingsText.leadAlerts}
      detail={settingsText.leadAlertsDetail}
      onPress={toggle}
      trailing={
        <View style={[styles.track, enabled && styles.trackOn]}>
          <View style={styles.knob} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: sizes.control,
    padding: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.hairlineStrong,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  knob: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
