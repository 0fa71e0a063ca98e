import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';
import { settingsText } from '../../constants/text/settings';
import { space } from '../../constants/theme';
import { useAiConsent } from '../../hooks/useAiConsent';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import { confirm } from '../../stores/dialog';
import { toast } from '../../utils/toast';
import { Button } from '../Button';
import { ListRow } from '../ListRow';

export function AiConsentRow() {
  const { name, aiConsent } = useMembership().dealership;
  const { date } = useFormat();
  const consent = useAiConsent();

  const handleWithdraw = async () => {
    const sure = await confirm({
      title: settingsText.withdrawTitle,
      message: settingsText.withdrawDetail(name),
      confirmLabel: settingsText.confirmWithdraw,
      destructive: true,
    });
    if (sure && (await consent.submit(false))) {
      toast.success(settingsText.withdrawn);
    }
  };

  return (
    <>
      <ListRow
        icon={Sparkles}
        title={settingsText.ai}
        detail={
          aiConsent
            ? settingsText.aiAllowed(date(aiConsent.acceptedAt))
            : settingsText.aiNotAllowed
        }
      />
      {aiConsent && (
        <Button
          compact
          variant="secondary"
          label={settingsText.withdraw}
          onPress={handleWithdraw}
          style={styles.withdraw}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  withdraw: { marginHorizontal: space.lg, marginBottom: space.md },
});
