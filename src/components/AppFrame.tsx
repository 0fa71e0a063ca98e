import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { commonText } from '../constants/text/common';
import { colors, sizes, space } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useOnline } from '../hooks/useOnline';
import { AppText } from './AppText';

/** Keeps every screen below the offline banner and above the keyboard. */
export function AppFrame({ children }: PropsWithChildren) {
  const online = useOnline();
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(
    () => (online ? insets : { ...insets, top: 0 }),
    [online, insets],
  );
  useAnnouncement(online ? undefined : commonText.noConnection);
  return (
    // Android needs the padding too: an edge-to-edge window is not resized.
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {!online && (
        <View
          role="alert"
          style={[styles.banner, { paddingTop: insets.top + space.sm }]}
        >
          <WifiOff size={sizes.iconSmall} color={colors.amber} />
          <AppText variant="label" color="amber">
            {commonText.noConnection}
          </AppText>
        </View>
      )}
      <SafeAreaInsetsContext value={remainingInsets}>
        <View role="main" style={styles.fill}>
          {children}
        </View>
      </SafeAreaInsetsContext>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingBottom: space.sm,
    backgroundColor: colors.amberTint,
  },
});
