import { useEffect, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const TIME_TO_NOTICE_MS = 700;

interface SettlingProps extends ViewProps {
  /** What the controls inside act on, such as an order's status or total. */
  on: unknown;
  /** Waits when it first appears too. */
  isNew?: boolean;
}

/** Takes no tap for a moment after `on` changes, since a finger already on its way meant what stood there before. */
export function Settling({ on, isNew = false, ...props }: SettlingProps): ReactElement {
  const [noticed, setNoticed] = useState(isNew ? null : { on });
  useEffect(() => {
    const timer = setTimeout(setNoticed, TIME_TO_NOTICE_MS, { on });
    return () => clearTimeout(timer);
  }, [on]);
  return <View {...props} style={{ pointerEvents: noticed && noticed.on === on ? 'auto' : 'none' }} />;
}
