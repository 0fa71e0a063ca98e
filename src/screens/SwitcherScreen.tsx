import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import LogOut from 'lucide-react-native/icons/log-out';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MembershipList } from '../components/account/MembershipList';
import { Wordmark } from '../components/account/Wordmark';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { accountText } from '../constants/text/account';
import { commonText } from '../constants/text/common';
import { sizes, space } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { useSessionKeeper } from '../hooks/useSessionKeeper';
import { switchDealership } from '../navigation/switchDealership';
import { selectActiveMembership, useDealerships } from '../stores/dealerships';
import type { ScreenProps } from '../types/navigation';

export function SwitcherScreen({ navigation }: ScreenProps<'Switcher'>) {
  const membership = useDealerships(selectActiveMembership);
  const { signOut } = useSessionKeeper();
  const marginTop = useSafeAreaInsets().top + space.xs;
  const paddingBottom = useBottomInset();

  function handleChoose(dealershipId: string) {
    if (dealershipId === membership?.dealership.id) {
      const screen = membership.permissions.viewDashboard
        ? 'Dashboard'
        : 'Inventory';
      navigation.popTo('Tabs', { screen });
    } else {
      void switchDealership(dealershipId);
    }
  }

  return (
    <ScrollView
      style={{ marginTop }}
      contentContainerStyle={[styles.column, { paddingBottom }]}
    >
      <View style={styles.bar}>
        {membership ? (
          <IconButton
            variant="raised"
            icon={ArrowLeft}
            label={commonText.back}
            onPress={() => navigation.goBack()}
          />
        ) : (
          <Wordmark />
        )}
      </View>
      <View style={styles.content}>
        <MembershipList onChoose={handleChoose} />
      </View>
      {!membership && (
        <Button
          variant="secondary"
          icon={LogOut}
          label={accountText.signOut}
          onPress={signOut}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.readableWidth,
    alignSelf: 'center',
    gap: space.section,
    paddingHorizontal: space.gutter,
  },
  bar: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center' },
  content: { flexGrow: 1, gap: space.row },
});
