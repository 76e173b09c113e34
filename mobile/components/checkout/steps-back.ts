import { router } from 'expo-router';

// Each names its screen, since after a reload there is no history to go back through.

export function backToCart(): void {
  router.dismissTo('/cart');
}

/** At its top, where the lines that need attention are. */
export function showCartConcerns(): void {
  router.dismissTo('/cart?show=concerns');
}

export function backToPickup(): void {
  router.dismissTo('/pickup');
}

export function backToOrders(): void {
  router.dismissTo('/orders');
}
