import { useEffect, useState } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Returns true for one double-tap timeout after mounting. A button that appears at the position
 * of the one that opened it must not receive the second tap of a double tap.
 */
export function useDoubleTapDelay(): boolean {
  const [isDelayed, setIsDelayed] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDelayed(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDelayed;
}
