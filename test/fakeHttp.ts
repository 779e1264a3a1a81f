import axios, {
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

export interface RecordedRequest {
  /** For example `POST /auth/request`. */
  route: string;
  body: unknown;
  headers: Record<string, unknown>;
}

/** `timeout` and `network` fail the request without a response. */
export type FakeResponse = {status?: number; body?: unknown} | 'timeout' | 'network';

type Responder = (request: RecordedRequest) => FakeResponse | Promise<FakeResponse>;

export function createProblem(status: number, code: string): FakeResponse {
  return {status, body: {status, code, title: code, detail: code}};
}

/** Answers the routes that a test defines. Any other request fails as if there were no signal. */
export class FakeHttpServer {
  readonly requests: RecordedRequest[] = [];
  readonly http: AxiosInstance = axios.create({adapter: config => this.handleRequest(config)});
  private readonly responders = new Map<string, Responder>();

  on(route: string, response: FakeResponse | Responder): void {
    this.responders.set(route, typeof response === 'function' ? response : () => response);
  }

  listRequests(route: string): RecordedRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body,
      headers: config.headers.toJSON(),
    };
    this.requests.push(request);
    const outcome = (await this.responders.get(request.route)?.(request)) ?? 'network';
    if (typeof outcome === 'string') {
      throw new AxiosError(
        outcome,
        outcome === 'timeout' ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK,
        config,
      );
    }
    const response = {
      status: outcome.status ?? 200,
      statusText: '',
      data: outcome.body ?? '',
      headers: {},
      config,
    };
    if (response.status >= 400) {
      throw new AxiosError(
        'Request failed',
        AxiosError.ERR_BAD_RESPONSE,
        config,
        undefined,
        response,
      );
    }
    return response;
  }
}
