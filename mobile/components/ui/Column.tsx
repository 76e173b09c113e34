import { createContext, use, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export const FullWidth = createContext(false);

/** Keeps content phone-shaped in a wide window, unless its screen asked for the full width. */
export function Column({ className = '', ...props }: ViewProps): ReactElement {
  return (
    <View {...props} className={`w-full self-center ${use(FullWidth) ? '' : 'max-w-column'} ${className}`} />
  );
}
