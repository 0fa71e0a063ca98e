import { PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlayStack } from '../stores/overlays';

/** Renders each `Overlay` above `children`, and hides `children` from screen readers meanwhile. */
export function OverlayHost({ children }: PropsWithChildren) {
  const isCovered = useOverlayStack(ids => ids.length > 0);
  return (
    <PortalProvider>
      <View aria-hidden={isCovered} collapsable={false} style={styles.page}>
        {children}
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
