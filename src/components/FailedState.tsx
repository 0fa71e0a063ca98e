import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { commonText } from '../constants/text/common';
import { describeError, isUnreachable } from '../services/http/ApiError';
import { StateMessage } from './StateMessage';

export interface FailedStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function FailedState({ error, onRetry }: FailedStateProps) {
  const offline = isUnreachable(error);
  return (
    <StateMessage
      icon={offline ? CloudOff : TriangleAlert}
      tone="amber"
      title={commonText.loadFailed}
      message={offline ? commonText.notLoadedOffline : describeError(error)}
      action={{ label: commonText.retry, onPress: onRetry }}
    />
  );
}
