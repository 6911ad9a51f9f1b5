import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { SERVER_ADDRESS } from './server-address';

// Left alone, NetInfo probes a Google host on iOS. Our own requests tell us all that a probe would.
NetInfo.configure({ reachabilityUrl: `${SERVER_ADDRESS}/health`, reachabilityShouldRun: () => false });

/** Calls back whenever the network changes or the app comes to the front: the moments to try the server. */
export function watchRetryCues(onCue: () => void): () => void {
  const stopWatchingNetwork = NetInfo.addEventListener(() => onCue());
  const appState = AppState.addEventListener('change', (state) => state === 'active' && onCue());
  return () => {
    stopWatchingNetwork();
    appState.remove();
  };
}
