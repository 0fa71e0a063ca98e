import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 300;

/** True while a tap could still be the second half of the one that led here. */
export function useJustShown() {
  const [justShown, setJustShown] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setJustShown(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return justShown;
}
