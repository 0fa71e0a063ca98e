import { useRef, useState } from 'react';

/** Ignores presses until the promise of the previous one has settled. */
export function useSinglePress(onPress: () => unknown) {
  // A ref, because a second tap can arrive before the next render.
  const locked = useRef(false);
  const [running, setRunning] = useState(false);

  const handlePress = () => {
    if (locked.current) {
      return;
    }
    const outcome = onPress();
    if (outcome instanceof Promise) {
      locked.current = true;
      setRunning(true);
      void outcome.finally(() => {
        locked.current = false;
        setRunning(false);
      });
    }
  };

  return { handlePress, running };
}
