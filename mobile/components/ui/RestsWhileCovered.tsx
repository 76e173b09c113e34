import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';

const Held = memo(
  function Held({ children }: { children: ReactNode; isResting: boolean }): ReactNode {
    return children;
  },
  (_before, now) => now.isResting,
);

interface RestsWhileCoveredProps {
  /** For a state that is cheap to draw, and that the children must not miss. */
  unless?: boolean;
  children: ReactNode;
}

/** Redraws its children only when the user comes back, so that they don't hold up the screen in front. */
export function RestsWhileCovered({ unless, children }: RestsWhileCoveredProps): ReactElement {
  return <Held isResting={!useIsFocused() && !unless}>{children}</Held>;
}
