import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { accountText } from '../../constants/text/account';
import { settingsText } from '../../constants/text/settings';
import { useApi } from '../../hooks/useApi';
import { useDevice } from '../../services/device';
import { toast } from '../../utils/toast';
import { ListRow } from '../ListRow';

export function PrivacyRow() {
  const api = useApi();
  const { links } = useDevice();
  const handlePress = () =>
    links
      .open(api.url('/privacy'))
      .catch(() => toast.error(accountText.noBrowser));
  return (
    <ListRow
      role="link"
      icon={ShieldCheck}
      title={settingsText.privacy}
      onPress={handlePress}
    />
  );
}
