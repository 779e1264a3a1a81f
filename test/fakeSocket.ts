import type {Schemas} from 'data/api/types';
import type {OpenSocket, SocketListener} from 'services/types';

type ClientMessage = Schemas['ClientMessage'];
type ServerMessage = Schemas['ServerMessage'];

/** Plays the server's side of the socket from a script. */
export class FakeSocketServer {
  readonly receivedMessages: ClientMessage[] = [];
  isReachable = true;
  /** The script: returns the messages with which the server responds. */
  getResponses: (message: ClientMessage) => ServerMessage[] = () => [];
  private listener: SocketListener | undefined;

  get isConnected(): boolean {
    return this.listener !== undefined;
  }

  readonly openSocket: OpenSocket = (_token, listener) => {
    this.listener = this.isReachable ? listener : undefined;
    void Promise.resolve().then(() =>
      this.listener === listener ? listener.onOpen() : listener.onClose(),
    );
    return {
      send: message => {
        this.receivedMessages.push(message);
        const responses: ServerMessage[] =
          message.type === 'ping' ? [{type: 'pong'}] : this.getResponses(message);
        void Promise.resolve().then(() => this.push(...responses));
      },
      close: () => {
        if (this.listener === listener) {
          this.listener = undefined;
        }
      },
    };
  };

  /** Sends copies, because the store freezes what it receives. */
  push(...messages: ServerMessage[]): void {
    messages.forEach(message => this.listener?.onMessage(JSON.parse(JSON.stringify(message))));
  }

  disconnect(): void {
    this.listener?.onClose();
  }
}
