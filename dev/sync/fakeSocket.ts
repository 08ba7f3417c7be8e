/** The part of `WebSocket` that the app uses, with the server's side in the test's hands. */
export class FakeSocket extends EventTarget {
  readonly sentMessages: unknown[] = [];
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {
    super();
  }

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
  }

  receive(message: unknown): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  close(code = 1000): void {
    this.onclose?.({ code });
  }
}
