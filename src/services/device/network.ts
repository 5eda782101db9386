import NetInfo from '@react-native-community/netinfo';
import type {Network} from './types';

// A network can block the reachability probe and still carry Firebase, so only
// the link itself counts, and the probe would be wasted traffic.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network: Network = {
  subscribe: onChange =>
    NetInfo.addEventListener(state => onChange(state.isConnected !== false)),
};
