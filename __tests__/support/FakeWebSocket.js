/** Replaces the global WebSocket. A test plays the server through `FakeWebSocket.openSockets`. */
export default class FakeWebSocket {
  static openSockets = [];

  sentMessages = [];

  constructor(url) {
    this.url = url;
    FakeWebSocket.openSockets.push(this);
  }

  send(data) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    FakeWebSocket.openSockets = FakeWebSocket.openSockets.filter(
      socket => socket !== this,
    );
    this.onclose?.();
  }

  receiveMessage(message) {
    this.onmessage({data: JSON.stringify(message)});
  }
}

beforeEach(() => {
  global.WebSocket = FakeWebSocket;
  FakeWebSocket.openSockets = [];
});
