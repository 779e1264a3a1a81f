import {once} from 'node:events';
import {createServer, request, type IncomingMessage, type ServerResponse} from 'node:http';
import {connect, type AddressInfo} from 'node:net';
import type {Duplex} from 'node:stream';
import type {Random} from './random';
import type {ServerProcess} from './serverProcess';

/** One client's route to the servers. Each request and each socket goes to a random one that is in service. */
export class LoadBalancer {
  /** The number of requests whose Idempotency-Key was forwarded before. */
  repeatedRequestCount = 0;
  droppedResponseCount = 0;
  private isDroppingResponses = false;
  private readonly idempotencyKeys = new Set<unknown>();
  private readonly upstreamSockets = new Map<Duplex, Duplex>();
  private readonly httpServer = createServer(this.forwardRequest.bind(this)).on(
    'upgrade',
    this.forwardUpgrade.bind(this),
  );

  constructor(
    private readonly servers: ServerProcess[],
    private readonly random: Random,
  ) {}

  get url(): string {
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async start(): Promise<void> {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
  }

  async stop(): Promise<void> {
    this.closeSockets();
    this.httpServer.close().closeAllConnections();
    await once(this.httpServer, 'close');
  }

  /** Drops every second response on average, and refuses sockets, whose events would confirm the command. */
  setDroppingResponses(isDropping: boolean): void {
    this.isDroppingResponses = isDropping;
    if (isDropping) {
      this.closeSockets();
    }
  }

  /** Stops reading the open sockets without closing them. Returns the function that resumes. */
  stallSockets(): () => void {
    const pairs = [...this.upstreamSockets];
    pairs.forEach(([client, upstream]) => upstream.unpipe(client));
    return () => pairs.forEach(([client, upstream]) => upstream.pipe(client));
  }

  private selectPort(): number {
    return this.random.selectItem(this.servers.filter(server => server.isInService)).port;
  }

  private closeSockets(): void {
    this.upstreamSockets.forEach(upstream => upstream.destroy());
  }

  private forwardRequest(incoming: IncomingMessage, response: ServerResponse): void {
    const {method, url: path, headers} = incoming;
    const key = headers['idempotency-key'];
    this.repeatedRequestCount += key && this.idempotencyKeys.has(key) ? 1 : 0;
    this.idempotencyKeys.add(key);

    const port = this.selectPort();
    const upstream = request({host: '127.0.0.1', port, method, path, headers}, upstreamResponse => {
      upstreamResponse.on('error', () => response.destroy());
      if (this.isDroppingResponses && this.random.getInteger(2) === 0) {
        this.droppedResponseCount += 1;
        upstreamResponse.resume();
        response.destroy();
      } else {
        upstreamResponse.pipe(
          response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers),
        );
      }
    });
    upstream.on('error', () =>
      response.headersSent ? response.destroy() : response.writeHead(502).end('Bad Gateway'),
    );
    incoming.on('error', () => upstream.destroy()).pipe(upstream);
  }

  private forwardUpgrade({url, headers}: IncomingMessage, client: Duplex): void {
    if (this.isDroppingResponses) {
      client.destroy();
      return;
    }
    const upstream = connect(this.selectPort(), '127.0.0.1');
    const closeBoth = (): void => {
      client.destroy();
      upstream.destroy();
      this.upstreamSockets.delete(client);
    };
    this.upstreamSockets.set(client, upstream);
    client.on('error', closeBoth).on('close', closeBoth);
    upstream.on('error', closeBoth).on('close', closeBoth);
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstream.write(`GET ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    client.pipe(upstream).pipe(client);
  }
}
