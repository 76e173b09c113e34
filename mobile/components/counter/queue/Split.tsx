import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface SplitProps {
  /** False leaves the list alone, at full width. */
  detail: ReactNode | false;
  children: ReactNode;
  className?: string;
}

/** Two columns: the queue, and the open order. The screen's body and its bar each use one, so that they line up. */
export function Split({ detail, children, className = '' }: SplitProps): ReactElement {
  return (
    <View className={`flex-row ${className}`}>
      <View className={`justify-end ${detail === false ? 'flex-1' : 'w-[400px] border-e border-line'}`}>
        {children}
      </View>
      {detail !== false && <View className="flex-1 justify-end">{detail}</View>}
    </View>
  );
}
