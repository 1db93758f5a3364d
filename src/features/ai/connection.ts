import NetInfo from '@react-native-community/netinfo';

// Left to its defaults, NetInfo polls a third party's URL.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** False when unknown: the request itself then finds out. */
export const isOffline = async () => (await NetInfo.refresh()).isConnected === false;
