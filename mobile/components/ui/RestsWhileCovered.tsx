import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';

const Held = memo(
  function Held({ children }: { children: ReactNode; isCovered: boolean }): ReactNode {
    return children;
  },
  (_before, now) => now.isCovered,
);

/** Redraws its children only when the user comes back, so that they don't hold up the screen in front. */
export function RestsWhileCovered({ children }: { children: ReactNode }): ReactElement {
  return <Held isCovered={!useIsFocused()}>{children}</Held>;
}
