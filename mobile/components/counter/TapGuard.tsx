import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP = 700;

/**
 * Lets no tap through for a moment after it appears. Each step's button stands where the last one's stood, and no
 * step can be taken back, so the second half of a double tap must not press it.
 */
export function TapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isFresh, setFresh] = useState(true);
  useEffect(() => {
    const timer = setTimeout(setFresh, DOUBLE_TAP, false);
    return () => clearTimeout(timer);
  }, []);
  return <View style={{ pointerEvents: isFresh ? 'none' : 'auto' }}>{children}</View>;
}
