import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface SplitProps {
  /** False leaves the list alone, at full width. */
  detail: ReactNode | false;
  children: ReactNode;
  className?: string;
}

/** The queue's column and the open order's, for the body and for the bar under it. */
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
