const MADE_SKU = /^P(\d{4,9})-\d+$/i;
const ENDING = /-\d+$/;

/**
 * Makes SKUs that are not `taken`, such as P0012-01. Given the SKU of another size of the same product, it
 * keeps that one's beginning; given none, it begins a new product.
 */
export function skuMaker(taken: Iterable<string>): (sibling?: string) => string {
  const used = new Set<string>();
  const lastEndings = new Map<string, number>();
  let lastProduct = 0;
  for (const sku of taken) {
    used.add(sku.toLowerCase());
    lastProduct = Math.max(lastProduct, Number(MADE_SKU.exec(sku)?.[1] ?? 0));
  }
  return (sibling) => {
    const start = sibling?.replace(ENDING, '').slice(0, 50) ?? `P${String(++lastProduct).padStart(4, '0')}`;
    let [ending, sku] = [lastEndings.get(start) ?? 0, ''];
    do sku = `${start}-${String(++ending).padStart(2, '0')}`;
    while (used.has(sku.toLowerCase()));
    lastEndings.set(start, ending);
    used.add(sku.toLowerCase());
    return sku;
  };
}
