import { router } from 'expo-router';
import type { CartConcern } from '@/components/cart/CartLines';

// Each names its screen, since after a reload there is no history to go back through.

export function backToCart(): void {
  router.dismissTo('/cart');
}

export function showInCart(concern: CartConcern): void {
  router.dismissTo(`/cart?concern=${concern}`);
}

export function backToPickup(): void {
  router.dismissTo('/pickup');
}

export function backToOrders(): void {
  router.dismissTo('/orders');
}
