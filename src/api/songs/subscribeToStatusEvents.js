const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30000;

/**
 * Keeps a WebSocket to the API open, reconnecting with exponential backoff, until the returned
 * function is called. `onSubscribed` runs after each connection, since earlier events are lost.
 */
export default function subscribeToStatusEvents({
  apiUrl,
  token,
  onSubscribed,
  onStatus,
}) {
  let socket;
  let reconnectTimer;
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;

  function handleMessage({data}) {
    const event = JSON.parse(data);
    if (event.type === 'subscribed') {
      reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
      onSubscribed();
    } else if (event.type === 'status') {
      onStatus(event);
    }
  }

  function scheduleReconnect() {
    reconnectTimer = setTimeout(openSocket, reconnectDelayMs);
    reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
  }

  function openSocket() {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () => socket.send(JSON.stringify({token}));
    socket.onmessage = handleMessage;
    socket.onclose = scheduleReconnect;
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
