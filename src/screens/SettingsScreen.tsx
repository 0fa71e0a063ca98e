import { ROLE_NAMES } from '@lotlight/domain/access';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Store from 'lucide-react-native/icons/store';
import { StyleSheet, View } from 'react-native';
import { AiConsentRow } from '../components/account/AiConsentRow';
import { Initials } from '../components/account/Initials';
import { LeadAlertsRow } from '../components/account/LeadAlertsRow';
import { PrivacyRow } from '../components/account/PrivacyRow';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { FormLayout } from '../components/FormLayout';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { accountText } from '../constants/text/account';
import { settingsText } from '../constants/text/settings';
import { space } from '../constants/theme';
import { useFreshUser } from '../hooks/useAccount';
import { useAppVersion } from '../hooks/useAppVersion';
import { confirmDiscardIfDirty } from '../hooks/useDiscardGuard';
import { useMembership } from '../hooks/useMembership';
import { useSessionKeeper } from '../hooks/useSessionKeeper';
import type { ScreenProps } from '../types/navigation';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const user = useFreshUser();
  const { dealership, role, permissions } = useMembership();
  const { signOut } = useSessionKeeper();
  const appVersion = useAppVersion();

  async function handleSignOut() {
    if (await confirmDiscardIfDirty()) {
      await signOut();
    }
  }

  return (
    <Screen>
      <FormLayout>
        <AppText variant="headline">{settingsText.title}</AppText>
        <Card style={styles.profile}>
          <Initials round name={user.displayName} />
          <View style={styles.words}>
            <AppText variant="title">{user.displayName}</AppText>
            <AppText variant="caption" color="textSecondary">
              {user.email}
            </AppText>
          </View>
        </Card>

        <AppText variant="kicker" role="heading" style={styles.group}>
          {settingsText.dealership}
        </AppText>
        <Card flush>
          <ListRow
            icon={Store}
            title={dealership.name}
            detail={ROLE_NAMES[role]}
            onPress={() => navigation.navigate('Switcher')}
          />
          {permissions.editVehicles && <AiConsentRow />}
        </Card>

        <AppText variant="kicker" role="heading" style={styles.group}>
          {settingsText.account}
        </AppText>
        <Card flush>
          {permissions.workLeads && <LeadAlertsRow />}
          {user.providers.includes('password') && (
            <ListRow
              icon={KeyRound}
              title={accountText.changePassword}
              onPress={() => navigation.navigate('ChangePassword')}
            />
          )}
          <PrivacyRow />
          <ListRow
            icon={LogOut}
            tone="red"
            title={accountText.signOut}
            trailing={null}
            onPress={handleSignOut}
          />
        </Card>

        <AppText variant="monoSmall" color="textHint" style={styles.version}>
          {settingsText.version(appVersion)}
        </AppText>
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xxs },
  group: { marginTop: space.sm, marginBottom: -space.sm },
  version: { textAlign: 'center' },
});
