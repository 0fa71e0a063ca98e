import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '../constants/text/common';
import { colors, sizes, space } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

interface FullScreenProps {
  title: string;
  /** Stands at the end of the title's line. */
  action?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the app while it is mounted. Dialogs and toasts render above it. */
export function FullScreen(props: FullScreenProps) {
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <FullScreenPage {...props} />
    </Overlay>
  );
}

// Reads the insets inside the overlay: under the offline banner, a screen's `top` is 0.
function FullScreenPage({ title, action, onClose, children }: FullScreenProps) {
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View style={[styles.page, safeArea]}>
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
    </View>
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
