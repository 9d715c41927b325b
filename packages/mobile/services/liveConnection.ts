import { SERVER_URL } from '../constants/config';

const POLL_INTERVAL_MS = 5000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** The server closes with these when the token or the user may not read the session. */
const REFUSAL_CLOSE_CODES = [4401, 4403];

interface LiveConnectionOptions {
  sessionId: string;
  token: string;
  /** Called whenever the session may have changed. Events carry no data, so the caller refetches. */
  onChange: () => void;
}

/** Follows one session by WebSocket, and by polling while the socket is not ready. */
export function openLiveConnection({
  sessionId,
  token,
  onChange,
}: LiveConnectionOptions): () => void {
  const url = `${SERVER_URL.replace(/^http/, 'ws')}/api/v1/sessions/${sessionId}/live`;
  let socket: WebSocket;
  let isReady = false;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function handleMessage(): void {
    // The first message is `ready`. It also refetches, for the events missed while disconnected.
    isReady = true;
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    onChange();
  }

  function handleClose({ code }: CloseEvent): void {
    if (isReady) onChange();
    isReady = false;
    // A refused visitor may be approved later, so a refusal slows the retries without ending them.
    if (REFUSAL_CLOSE_CODES.includes(code)) reconnectDelayMs = MAX_RECONNECT_DELAY_MS;
    // The jitter spreads the reconnects of many phones after a server restart.
    reconnectTimer = setTimeout(connect, reconnectDelayMs * (0.5 + Math.random() / 2));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function connect(): void {
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  connect();
  const pollTimer = setInterval(() => {
    if (!isReady) onChange();
  }, POLL_INTERVAL_MS);

  return () => {
    clearInterval(pollTimer);
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
