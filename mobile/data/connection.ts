import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

export const useConnection = create(() => ({ hasNetwork: true, serverAnswers: true, isAppOutdated: false }));

export function isOnline({ hasNetwork, serverAnswers } = useConnection.getState()): boolean {
  return hasNetwork && serverAnswers;
}

export function useOnline(): boolean {
  return useConnection(isOnline);
}

export function watchNetwork(): () => void {
  // NetInfo's own reachability check would poll an outside host; calls to our API tell us as much.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    useConnection.setState({ hasNetwork: isConnected !== false }),
  );
}
