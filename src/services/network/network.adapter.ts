import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { Network } from './network.types';

export function createNetworkAdapter(): Network {
  return {
    watchConnection(listener): () => void {
      const reportState = ({ isConnected }: NetworkState): void => listener(isConnected !== false);
      const readState = (): void => void getNetworkStateAsync().then(reportState);
      readState();
      // A suspended app receives no network events, so the state is read again when it resumes.
      const subscriptions = [
        addNetworkStateListener(reportState),
        AppState.addEventListener('change', readState),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
