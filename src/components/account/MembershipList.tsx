import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { StyleSheet } from 'react-native';
import { accountText } from '../../constants/text/account';
import { radii, sizes, space } from '../../constants/theme';
import { useMembershipsQuery } from '../../hooks/useMemberships';
import { useDealerships } from '../../stores/dealerships';
import { useSession } from '../../stores/session';
import { AppText } from '../AppText';
import { FailedState } from '../FailedState';
import { Skeleton } from '../Skeleton';
import { StateMessage } from '../StateMessage';
import { MembershipRow } from './MembershipRow';

const ROW_HEIGHT = sizes.button + 2 * space.lg;

export function MembershipList({
  onChoose,
}: {
  onChoose: (dealershipId: string) => void;
}) {
  const { memberships, activeId } = useDealerships();
  const email = useSession(state => state.session?.user.email ?? '');
  const { error, refetch } = useMembershipsQuery();

  if (!memberships) {
    return error ? (
      <FailedState error={error} onRetry={refetch} />
    ) : (
      <>
        <Skeleton width="70%" height={sizes.chip} style={styles.apart} />
        <Skeleton height={ROW_HEIGHT} radius={radii.tile} />
        <Skeleton height={ROW_HEIGHT} radius={radii.tile} />
      </>
    );
  }
  if (memberships.length === 0) {
    return (
      <StateMessage
        icon={LockKeyhole}
        tone="amber"
        title={accountText.noAccess}
        message={accountText.noAccessDetail(email)}
        action={{ label: accountText.checkAgain, onPress: refetch }}
      />
    );
  }
  return (
    <>
      <AppText variant="headline">{accountText.switcherTitle}</AppText>
      <AppText color="textSecondary" style={styles.apart}>
        {accountText.signedInAs(email)}
      </AppText>
      {memberships.map(membership => (
        <MembershipRow
          key={membership.dealership.id}
          membership={membership}
          active={membership.dealership.id === activeId}
          onPress={() => onChoose(membership.dealership.id)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  apart: { marginBottom: space.md },
});
