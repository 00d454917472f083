/** The client end of a socket. It stays connecting until the test calls `accept`. */
export class FakeWebSocket {
  readyState = 0;
  readonly sentMessages = [];
  private readonly listeners = [];

  constructor(readonly path: string) {}

  addEventListener(type, listener) {
    this.listeners.push({ type, listener });
  }

  send(json) {
    this.sentMessages.push(JSON.parse(json));
  }

  close(code = 1000) {
    if (this.readyState === 3) return;
    this.readyState = 3;
    this.dispatchEvent('close', { code });
  }

  accept() {
    this.readyState = 1;
    this.dispatchEvent('open', {});
  }

  deliver(message) {
    this.dispatchEvent('message', { data: JSON.stringify(message) });
  }

  private dispatchEvent(type, event) {
    this[`on${type}`]?.(event);
    this.listeners.filter((entry) => entry.type === type).forEach((entry) => entry.listener(event));
  }
}
