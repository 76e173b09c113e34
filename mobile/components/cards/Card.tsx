import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a button, so it can't hold other controls then. */
  onPress?: () => void;
  className?: string;
}

export function Card({ children, onPress, className = '' }: CardProps): ReactElement {
  const look = `gap-2 rounded-card border border-line bg-card p-padding ${className}`;
  if (!onPress) return <View className={look}>{children}</View>;
  return (
    <Tappable role="button" onPress={onPress} className={`${look} active:opacity-70`}>
      {children}
    </Tappable>
  );
}
