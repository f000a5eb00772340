import { createTcpPrinter } from './tcpPrinter';
import type { Services } from './types';

export const createNetworkPrinter: Services['createNetworkPrinter'] = (address) =>
  createTcpPrinter(address, async (endpoint) => {
    // The module throws on import in a binary that lacks it, such as Expo Go.
    const { default: tcp } = await import('react-native-tcp-socket');
    return new tcp.Socket().connect(endpoint);
  });
