import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { colors, radii, shadows, sizes } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useOnline } from '../hooks/useOnline';
import { Notice, type NoticeProps } from './Notice';

const config: ToastConfig = {
  notice: ({ isVisible, props }: ToastConfigParams<NoticeProps>) =>
    isVisible && <FloatingNotice {...props} />,
};

/** Shows what `toast` is given, below the header so that Back stays in reach. */
export function Toasts() {
  const { top } = useSafeAreaInsets();
  const banner = useOnline() ? 0 : sizes.banner;
  return (
    <Toast
      type="notice"
      config={config}
      topOffset={top + banner + sizes.header}
    />
  );
}

function FloatingNotice({ tone, message, action }: NoticeProps) {
  // A red notice announces itself.
  useAnnouncement(tone === 'red' ? undefined : message);
  const handleAction = () => {
    Toast.hide();
    action?.onPress();
  };
  return (
    <View style={styles.toast}>
      <Notice
        tone={tone}
        message={message}
        action={action && { ...action, onPress: handleAction }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '90%',
    maxWidth: sizes.dialogWidth,
    borderRadius: radii.input,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
});
