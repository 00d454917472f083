import { AxiosError, type AxiosAdapter } from 'axios';

import type { ApiPath, HttpMethod, RequestParts, ResponseBody } from '../../src/api/types';
import type { Transport } from '../../src/services/transport';
import { FakeWebSocket } from './FakeWebSocket';

type Handler<Method extends HttpMethod, Path extends ApiPath<Method>> = (
  request: RequestParts<Method, Path>,
) => ResponseBody<Method, Path> | Promise<ResponseBody<Method, Path>>;

/** Throw it from a handler to answer with `{code, message}`. */
export class Refusal {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly message: string,
  ) {}
}

export type ApiServer = ReturnType<typeof createApiServer>;

/** An in-memory API with scripted results. It holds no business rules. */
export function createApiServer() {
  const routes = [];
  const requests = [];
  const sockets: FakeWebSocket[] = [];

  const httpAdapter: AxiosAdapter = async (config) => {
    const route = routes.findLast(
      ({ method, pattern }) => method === config.method && pattern.test(config.url),
    );
    if (!route) throw new Error(`No handler for ${config.method} ${config.url}`);
    const request = {
      path: { ...route.pattern.exec(config.url).groups },
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    requests.push({ method: route.method, template: route.template, request });
    try {
      const data = await route.handler(request);
      return { status: data === undefined ? 204 : 200, data, config };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const response = { status: error.status, data: { code: error.code, message: error.message } };
      throw new AxiosError(error.message, undefined, config, null, response);
    }
  };

  /** Sets the handler of a route. The last one that matches a request is used. */
  function handle<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    template: Path,
    handler: Handler<Method, Path>,
  ): void {
    const pattern = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    routes.push({ method, template, pattern, handler });
  }

  const transport: Transport = {
    apiUrl: 'http://api.test',
    httpAdapter,
    openWebSocket(path) {
      sockets.push(new FakeWebSocket(path));
      return sockets.at(-1);
    },
  };

  return {
    transport,
    sockets,
    handle,
    refuse<Method extends HttpMethod>(
      method: Method,
      template: ApiPath<Method>,
      refusal = new Refusal(500, 'internal_error', 'The server failed.'),
    ): void {
      handle(method, template, () => Promise.reject(refusal));
    },
    listRequests<Method extends HttpMethod>(method: Method, template: ApiPath<Method>) {
      return requests
        .filter((entry) => entry.method === method && entry.template === template)
        .map((entry) => entry.request);
    },
  };
}
