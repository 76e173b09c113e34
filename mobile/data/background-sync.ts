import { SECOND } from '@dental/core/duration';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { syncProfile } from './account';
import { probeServer } from './api';
import { keepBranchOffline } from './branch';
import { isOnline, useConnection, useOnline, watchNetwork } from './connection';
import { syncCounter } from './counter-ticks';
import { queryClient } from './query-client';
import { useSession } from './session';
import { syncShop } from './stock';

const SHOP_EVERY = 15 * SECOND;
const PROFILE_EVERY = 5 * SECOND;
const PROBE_EVERY = 3 * SECOND;

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function repeat(work: () => unknown, every: number): () => void {
  const timer = setInterval(work, every);
  return () => clearInterval(timer);
}

function followProfile(): void {
  syncProfile().catch(() => undefined);
}

function refetchOnReconnect(): () => void {
  return useConnection.subscribe((now, before) => {
    if (isOnline(now) && !isOnline(before)) void queryClient.invalidateQueries();
  });
}

/** Keeps the profile, stock, catalog and the counter's copies fresh while the app is in front, and finds the way back online. */
export function useBackgroundSync(): void {
  const isSignedIn = useSession((session) => session.token !== null);
  const online = useOnline();
  const isInFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');

  useEffect(() => watchNetwork(), []);
  useEffect(() => refetchOnReconnect(), []);
  useEffect(() => focusManager.setFocused(isInFront), [isInFront]);
  useEffect(() => {
    if (!isInFront) return;
    // Not at once: a download that keeps failing would otherwise be retried without a pause.
    if (!online) return repeat(probeServer, PROBE_EVERY);
    if (!isSignedIn) return;
    followProfile();
    void syncShop();
    void syncCounter();
    keepBranchOffline();
    const stops = [
      repeat(followProfile, PROFILE_EVERY),
      repeat(syncShop, SHOP_EVERY),
      repeat(syncCounter, SHOP_EVERY),
    ];
    return () => stops.forEach((stop) => stop());
  }, [isSignedIn, online, isInFront]);
}
