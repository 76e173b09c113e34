import { router } from 'expo-router';
import { goToTab } from '@/components/cart/go-to-tab';
import type { Placement } from '@/data/checkout';
import { feelSuccess } from '@/device/haptics';

export type Arrival = 'placed' | 'recovered';

/** Opens the pass with Orders behind it, so that going back never returns to a finished checkout. */
export function showPlaced({ order, isRecovered }: Placement): void {
  const arrival: Arrival = isRecovered ? 'recovered' : 'placed';
  feelSuccess();
  goToTab('/orders');
  router.push(`/order/${order.id}?arrival=${arrival}`);
}
