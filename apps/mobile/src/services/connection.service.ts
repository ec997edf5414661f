import NetInfo, { type NetInfoStateType } from '@react-native-community/netinfo';
import type { OnReconnect } from './device.types';

// Left alone, NetInfo polls a Google host on iOS. A yard network with no internet may still reach our server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const onReconnect: OnReconnect = (listener) => {
  let lastNetwork: NetInfoStateType | undefined;
  return NetInfo.addEventListener(({ isConnected, type }) => {
    // Android also reports each change of signal strength.
    const network = isConnected ? type : undefined;
    if (network && network !== lastNetwork) listener();
    lastNetwork = network;
  });
};
