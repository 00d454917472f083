/** No response arrived: the phone is offline, or the request failed or timed out. */
export class NetworkError extends Error {
  name = 'NetworkError';
}

/** The server answered with an error status. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(
    readonly status: number,
    /** Null if the body was not `{code, message}`, as with a proxy's error page. */
    readonly code: string | null,
    /** Text for the user, in the language of the request. */
    readonly userMessage: string | null,
  ) {
    super(`Request failed with status ${status} and code ${code}`);
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
