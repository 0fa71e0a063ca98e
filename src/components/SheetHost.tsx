import { PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenSheets } from '../stores/openSheets';

/** Draws sheets over its children, which screen readers skip meanwhile. */
export function SheetHost({ children }: PropsWithChildren) {
  const covered = useOpenSheets(ids => ids.length > 0);
  return (
    <PortalProvider>
      <View aria-hidden={covered} collapsable={false} style={styles.page}>
        {children}
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
