import type { Services } from './types';

/** A browser cannot open a TCP socket, so it always prints through its print dialog. */
export const createNetworkPrinter: Services['createNetworkPrinter'] = () => null;
