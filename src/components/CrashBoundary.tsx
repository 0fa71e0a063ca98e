import { NavigationContext } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { use, type PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { commonText } from '../constants/text/common';
import { Button } from './Button';
import { StateMessage } from './StateMessage';

/** Keeps a crash inside one screen, and offers a way out of it. */
export function CrashBoundary({ children }: PropsWithChildren) {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const navigation = use(NavigationContext);
  return (
    <StateMessage
      icon={TriangleAlert}
      tone="red"
      title={commonText.crashTitle}
      message={commonText.crashMessage}
      action={{ label: commonText.retry, onPress: resetErrorBoundary }}
    >
      {navigation?.canGoBack() && (
        <Button
          variant="ghost"
          label={commonText.goBack}
          onPress={navigation.goBack}
        />
      )}
    </StateMessage>
  );
}
