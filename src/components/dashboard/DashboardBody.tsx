import type { Dashboard } from '@lotlight/domain/dashboard';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { usePermission } from '../../hooks/usePermission';
import type { DashboardFigures } from '../../services/dashboard';
import { Columns } from './Columns';
import { FigureTiles } from './FigureTiles';
import { RecentActivity } from './RecentActivity';
import { ResponseCards } from './ResponseCards';
import { SalesCard } from './SalesCard';
import { StockByAge } from './StockByAge';

export interface DashboardBodyProps {
  figures: DashboardFigures;
  salesPerDay: Dashboard['salesPerDay'] | undefined;
}

function Body({ figures, salesPerDay }: DashboardBodyProps) {
  const navigation = useNavigation();
  const worksLeads = usePermission('workLeads');
  const sales = <SalesCard days={salesPerDay} />;
  const stock = (
    <StockByAge
      bands={figures.stockByAge}
      onOpen={age =>
        navigation.navigate('Tabs', { screen: 'Inventory', params: { age } })
      }
    />
  );
  return (
    <View style={styles.sections}>
      <View style={styles.figures}>
        <FigureTiles figures={figures} />
        {worksLeads && (
          <ResponseCards
            figures={figures}
            onOpenLeads={() => navigation.navigate('Tabs', { screen: 'Leads' })}
          />
        )}
      </View>
      <Columns
        gap={space.section}
        first={
          <>
            {sales}
            {worksLeads && stock}
          </>
        }
        second={
          worksLeads ? (
            <RecentActivity
              activities={figures.recentActivity}
              onOpen={leadId => navigation.navigate('LeadDetail', { leadId })}
            />
          ) : (
            stock
          )
        }
      />
    </View>
  );
}

// The screen renders again whenever another tab opens.
export const DashboardBody = memo(Body);

const styles = StyleSheet.create({
  sections: { gap: space.section },
  figures: { gap: space.row },
});
