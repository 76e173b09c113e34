import { router } from 'expo-router';

/** From another tab or from any screen above the tabs, without stacking a second set of tabs. */
export function goToTab(tab: '/kits' | '/cart' | '/orders'): void {
  if (router.canDismiss()) router.dismissTo(tab);
  else router.navigate(tab);
}
