import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SearchPill } from './SearchPill';
import { BackButton, Band } from '@/components/ui/Band';
import { CartButton } from './CartButton';

/** The top of an inner shopping screen: back, search and the cart. */
export function ShopBand({ children = <SearchPill /> }: { children?: ReactNode }): ReactElement {
  return (
    <Band>
      <View className="flex-row items-center gap-1">
        <BackButton />
        <View className="flex-1">{children}</View>
        <CartButton />
      </View>
    </Band>
  );
}
