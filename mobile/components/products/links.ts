import type { Offer } from '@dental/core/catalog/catalog';
import { router } from 'expo-router';

export function openProduct({ product, variant }: Offer): void {
  router.push({ pathname: '/product/[id]', params: { id: product.id, variant: variant.id } });
}

/** A group or a shelf. */
export function openCategory(id: number): void {
  router.push({ pathname: '/category/[id]', params: { id } });
}
