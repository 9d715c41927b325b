import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';

/** Decides one request of the app. `send` forwards it to the real server. */
type Interceptor = (request: Request, send: () => Promise<Response>) => Promise<Response>;

const { fetch: nodeFetch, WebSocket: NodeWebSocket } = globalThis.nodeNetwork;

const netInfoListeners = new Set<(state: object) => void>();
const sockets = new Set<WebSocket>();
const pendingResponses = new Set<Promise<Response>>();
let isOnline = true;
let areSocketsBlocked = false;
let interceptor: Interceptor | null = null;

export function failRequest(): Promise<never> {
  return Promise.reject(new TypeError('Network request failed'));
}

/** Unlike `failRequest`, this leaves the server reachable, so the app does not refetch by itself. */
export async function respondWithServerError(): Promise<Response> {
  return new Response(JSON.stringify({ code: 'internal', message: 'Simulated' }), { status: 500 });
}

function reportNetworkState() {
  netInfoListeners.forEach((listener) => listener({ isConnected: isOnline }));
}

function dropSockets() {
  sockets.forEach((socket) => socket.close());
  sockets.clear();
}

/** The phone's network. It affects the app only, never a `TestUser`'s requests. */
export const network = {
  /** `METHOD /path` of each request that the app has made. */
  requests: [] as string[],

  setOnline(nextIsOnline: boolean) {
    isOnline = nextIsOnline;
    if (!isOnline) dropSockets();
    act(reportNetworkState);
  },

  /** Reconnects as iOS does while the app is in the background: NetInfo gets no event. */
  reconnectWithoutEvent() {
    isOnline = true;
  },

  dropSockets,

  blockSockets() {
    areSocketsBlocked = true;
    dropSockets();
  },

  /** Routes each later request through `nextInterceptor`; null removes it. */
  intercept(nextInterceptor: Interceptor | null) {
    interceptor = nextInterceptor;
  },

  hasOpenSocket() {
    return [...sockets].some((socket) => socket.readyState === socket.OPEN);
  },
};

export function failRequestsTo(...pathSuffixes: string[]) {
  network.intercept((request, send) =>
    pathSuffixes.some((suffix) => request.url.endsWith(suffix)) ? failRequest() : send(),
  );
}

export async function waitForPendingRequests() {
  while (pendingResponses.size > 0) await Promise.allSettled(pendingResponses);
}

export function installNetwork() {
  isOnline = true;
  areSocketsBlocked = false;
  interceptor = null;
  network.requests = [];

  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    netInfoListeners.add(listener);
    listener({ isConnected: isOnline });
    return () => netInfoListeners.delete(listener);
  });

  jest.mocked(NetInfo.refresh).mockImplementation(async () => reportNetworkState());

  globalThis.fetch = async (request: Request, init?: RequestInit) => {
    if (!isOnline) return failRequest();
    network.requests.push(`${request.method} ${new URL(request.url).pathname}`);
    const send = () => {
      const response = nodeFetch(request.clone(), init);
      pendingResponses.add(response);
      return response.finally(() => pendingResponses.delete(response));
    };
    return interceptor ? interceptor(request, send) : send();
  };

  globalThis.WebSocket = class extends NodeWebSocket {
    constructor(url: string) {
      super(url);
      // Unlike React Native's WebSocket, `ws` throws an error that has no listener.
      this.on('error', () => sockets.delete(this));
      sockets.add(this);
      if (!isOnline || areSocketsBlocked) this.terminate();
    }
  };
}
