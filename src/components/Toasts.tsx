import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { colors, radii, shadows, sizes } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsForeground } from '../hooks/useIsForeground';
import { useOnline } from '../hooks/useOnline';
import { Notice, type NoticeProps } from './Notice';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

const config: ToastConfig = {
  notice: ({ isVisible, props }: ToastConfigParams<NoticeProps>) =>
    isVisible && <FloatingNotice notice={props} />,
};

/** Shows what `toast` is given, below the header so that Back stays in reach. */
export function Toasts() {
  const { top } = useSafeAreaInsets();
  const banner = useOnline() ? 0 : sizes.banner;
  return (
    <Toast
      type="notice"
      config={config}
      autoHide={false}
      topOffset={top + banner + sizes.header}
    />
  );
}

// The library's timer also runs in the background, where it would hide a toast
// before the user returns from the dialer.
function useAutoHide(notice: NoticeProps) {
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isForeground) {
      const durationMs =
        notice.action || notice.tone === 'red'
          ? LONG_DURATION_MS
          : SHORT_DURATION_MS;
      const timer = setTimeout(() => Toast.hide(), durationMs);
      return () => clearTimeout(timer);
    }
  }, [isForeground, notice]);
}

function FloatingNotice({ notice }: { notice: NoticeProps }) {
  const { tone, message, action } = notice;
  useAutoHide(notice);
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
