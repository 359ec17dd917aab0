import NetInfo from '@react-native-community/netinfo';

NetInfo.configure({ reachabilityShouldRun: () => false });

export const connection = {
  subscribe: listener => {
    let wasOnline;
    return NetInfo.addEventListener(({ type }) => {
      // `isConnected` is false for a network of unknown type too.
      const online = type !== 'none';
      if (online !== wasOnline) {
        wasOnline = online;
        listener(online);
      }
    });
  },
};
