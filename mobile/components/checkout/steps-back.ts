import { router } from 'expo-router';

// Each names its screen, since after a reload there is no history to go back through.

export function backToCart(): void {
  router.dismissTo('/cart');
}

export function backToPickup(): void {
  router.dismissTo('/pickup');
}

export function backToOrders(): void {
  router.dismissTo('/orders');
}
