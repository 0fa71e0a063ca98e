import { Portal } from '@gorhom/portal';
import { useEffect, useId, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { pushOverlay, useOverlayStack } from '../stores/overlays';

interface OverlayProps {
  label: string;
  /** False during an exit animation, when the overlay takes no input. */
  active?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal layer. `children` mount in `OverlayHost`, so they can use the app's
 * contexts but not a screen's. React Native's `Modal` is unsuitable: iOS does
 * not present one while another, or the photo picker, is open or closing.
 */
export function Overlay({
  label,
  active = true,
  onClose,
  children,
}: OverlayProps) {
  const id = useId();
  const isTopmost = useOverlayStack(ids => ids.at(-1) === id);

  useAndroidBack(active, onClose);
  useEffect(() => {
    if (active) {
      Keyboard.dismiss();
      return pushOverlay(id);
    }
  }, [active, id]);

  return (
    <Portal>
      <View
        key={id}
        role="dialog"
        aria-label={label}
        aria-modal={isTopmost}
        aria-hidden={!isTopmost}
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, !active && styles.inactive]}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  inactive: { pointerEvents: 'none' },
});
