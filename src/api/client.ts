import { create, isAxiosError, type AxiosProgressEvent } from 'axios';

import type { Connectivity } from '../services/connectivity';
import type { Transport } from '../services/transport';
import { ApiError, NetworkError } from './errors';
import type { ApiPath, HttpMethod, RequestParts, ResponseBody } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_DELAYS_MS = [1_000, 2_000];
const TRANSIENT_STATUSES = [502, 503, 504];

export interface RequestOptions {
  /** Set to false for a request that is not idempotent, or that has its own retry schedule. */
  shouldRetry?: boolean;
  timeoutMs?: number;
  /** Replaces the current token, which ties the request to one account. Null sends none. */
  token?: string | null;
  onUploadProgress?: (event: AxiosProgressEvent) => void;
}

type RequestFunction<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  path: Path,
  ...request: object extends RequestParts<Method, Path>
    ? [(RequestParts<Method, Path> & RequestOptions)?]
    : [RequestParts<Method, Path> & RequestOptions]
) => Promise<ResponseBody<Method, Path>>;

/** Rejects with ApiError or NetworkError. */
export type ApiClient = { [Method in HttpMethod]: RequestFunction<Method> };

export interface ApiClientDependencies {
  transport: Pick<Transport, 'apiUrl' | 'httpAdapter'>;
  connectivity: Pick<Connectivity, 'isOnline'>;
  getToken(): Promise<string | null>;
  getLanguage(): string;
  onTokenRefused(token: string): void;
}

interface UntypedRequest extends RequestOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

export function createApiClient(dependencies: ApiClientDependencies): ApiClient {
  const { transport, connectivity } = dependencies;
  const http = create({ baseURL: transport.apiUrl, adapter: transport.httpAdapter });

  async function sendOnce(method: HttpMethod, url: string, request: UntypedRequest) {
    if (!connectivity.isOnline()) throw new NetworkError('The device is offline');
    try {
      const response = await http.request({
        method,
        url,
        params: request.query,
        data: request.body,
        timeout: request.timeoutMs ?? REQUEST_TIMEOUT_MS,
        onUploadProgress: request.onUploadProgress,
        headers: {
          'Accept-Language': dependencies.getLanguage(),
          ...(request.token && { Authorization: `Bearer ${request.token}` }),
        },
      });
      return response.status === 204 ? undefined : response.data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      if (!error.response?.status) throw new NetworkError(error.message);
      const { status, data } = error.response;
      if (status === 401 && request.token) dependencies.onTokenRefused(request.token);
      throw new ApiError(status, data?.code ?? null, data?.code ? data.message : null);
    }
  }

  async function sendWithRetry(method: HttpMethod, url: string, request: UntypedRequest) {
    for (const delayMs of request.shouldRetry === false ? [] : RETRY_DELAYS_MS) {
      try {
        return await sendOnce(method, url, request);
      } catch (error) {
        if (!isTransientError(error) || !connectivity.isOnline()) throw error;
      }
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    return sendOnce(method, url, request);
  }

  async function sendRequest(method: HttpMethod, template: string, request: UntypedRequest = {}) {
    const url = template.replace(/\{(\w+)\}/g, (_, name: string) =>
      encodeURIComponent(String(request.path?.[name])),
    );
    if (request.token !== undefined) return sendWithRetry(method, url, request);

    // Read once, so that a retry is never sent under another account.
    const token = await dependencies.getToken();
    const body = await sendWithRetry(method, url, { ...request, token });
    const currentToken = await dependencies.getToken();
    // The caller would write this body into the cache of the account that has signed in since.
    if (currentToken !== null && currentToken !== token) {
      throw new NetworkError(`The session changed during ${method} ${template}`);
    }
    return body;
  }

  const bindMethod = (method: HttpMethod) => (template: string, request?: object) =>
    sendRequest(method, template, request);

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  };
}

function isTransientError(error: unknown): boolean {
  return (
    error instanceof NetworkError ||
    (error instanceof ApiError && TRANSIENT_STATUSES.includes(error.status))
  );
}
