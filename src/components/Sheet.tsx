import { Portal } from '@gorhom/portal';
import { useEffect, useId, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { stackSheet } from '../stores/openSheets';
import { SheetPanel, SLIDE_MS, type SheetProps } from './SheetPanel';

/**
 * A bottom sheet. Its children mount afresh each time it opens, in `SheetHost`:
 * they see the app's providers, but none that a screen sets up.
 */
export function Sheet(props: SheetProps) {
  const { visible, onClose } = props;
  const id = useId();
  const [opening, setOpening] = useState({ visible, count: 0 });
  const [slidingOut, setSlidingOut] = useState(false);
  if (visible !== opening.visible) {
    setOpening({ visible, count: opening.count + Number(visible) });
    setSlidingOut(!visible);
  }

  useAndroidBack(visible, onClose);

  useEffect(() => {
    if (visible) {
      Keyboard.dismiss();
      return stackSheet(id);
    }
  }, [visible, id]);

  useEffect(() => {
    if (slidingOut) {
      const timer = setTimeout(() => setSlidingOut(false), SLIDE_MS);
      return () => clearTimeout(timer);
    }
  }, [slidingOut]);

  return visible || slidingOut ? (
    <Portal>
      <SheetPanel key={`${id}${opening.count}`} id={id} {...props} />
    </Portal>
  ) : null;
}
