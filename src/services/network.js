import NetInfo from '@react-native-community/netinfo';

// NetInfo's own reachability probe would spend the learner's data on a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener` with the current {isOnline, isMetered} and after each change. */
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected, details }) =>
      listener({
        isOnline: isConnected !== false,
        isMetered: details?.isConnectionExpensive ?? true,
      }),
    ),
};
