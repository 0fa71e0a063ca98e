import Banknote from 'lucide-react-native/icons/banknote';
import CarFront from 'lucide-react-native/icons/car-front';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import { StyleSheet, View } from 'react-native';
import { dashboardText } from '../../constants/text/dashboard';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { DashboardFigures } from '../../services/dashboard';
import { Columns } from './Columns';
import { FigureTile } from './FigureTile';

export function FigureTiles({ figures }: { figures: DashboardFigures }) {
  const { number, money } = useFormat();
  return (
    <Columns
      gap={space.row}
      first={
        <View style={styles.pair}>
          <FigureTile
            icon={Inbox}
            tone="accent"
            label={dashboardText.newLeads}
            figure={number(figures.newLeads)}
          />
          <FigureTile
            icon={CarFront}
            tone="accent"
            label={dashboardText.vehiclesAdded}
            figure={number(figures.vehiclesAdded)}
          />
        </View>
      }
      second={
        <View style={styles.pair}>
          <FigureTile
            icon={KeyRound}
            tone="green"
            label={dashboardText.vehiclesSold}
            figure={number(figures.vehiclesSold)}
          />
          <FigureTile
            icon={Banknote}
            tone="green"
            label={dashboardText.soldValue}
            figure={money(figures.soldValueCents)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  pair: { flexGrow: 1, flexDirection: 'row', gap: space.row },
});
