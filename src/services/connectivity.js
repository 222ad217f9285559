import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google server. Only `isConnected` is read here;
// a failed sync shows whether the API is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  // `isConnected` is null while unknown, which must not prevent a request.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
