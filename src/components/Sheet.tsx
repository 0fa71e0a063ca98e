import { useEffect, useState } from 'react';
import { Overlay } from './Overlay';
import { SheetPanel, SLIDE_MS, type SheetProps } from './SheetPanel';

/** A bottom sheet in an `Overlay`. Its children remount each time it opens. */
export function Sheet(props: SheetProps) {
  const { visible, title, onClose } = props;
  const [opening, setOpening] = useState({ visible, count: 0 });
  const [slidingOut, setSlidingOut] = useState(false);
  if (visible !== opening.visible) {
    setOpening({ visible, count: opening.count + Number(visible) });
    setSlidingOut(!visible);
  }

  useEffect(() => {
    if (slidingOut) {
      const timer = setTimeout(() => setSlidingOut(false), SLIDE_MS);
      return () => clearTimeout(timer);
    }
  }, [slidingOut]);

  return visible || slidingOut ? (
    <Overlay label={title} active={visible} onClose={onClose}>
      <SheetPanel key={opening.count} {...props} />
    </Overlay>
  ) : null;
}
