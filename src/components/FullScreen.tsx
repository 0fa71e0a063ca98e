import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '../constants/text/common';
import { colors, sizes, space } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface FullScreenProps {
  title: string;
  /** Stands at the end of the title's line. */
  action?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole app, toasts and sheets included, while it is mounted. */
export function FullScreen({
  title,
  action,
  onClose,
  children,
}: FullScreenProps) {
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <Modal
      aria-label={title}
      // iOS refuses a new modal, such as a dialog, while this one is animating away.
      animationType="none"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.page, safeArea]}>
        <View style={styles.header}>
          <IconButton
            icon={X}
            label={commonText.close}
            variant="raised"
            onPress={onClose}
          />
          <AppText
            role="heading"
            variant="title"
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </AppText>
          <View style={styles.action}>{action}</View>
        </View>
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  title: { flex: 1, textAlign: 'center' },
  action: { minWidth: sizes.touch },
});
