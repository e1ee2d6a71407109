/** The server answered with an error status. */
export class ApiError extends Error {
  readonly status: number;

  constructor(status: number) {
    super(`server responded with status ${status}`);
    this.name = 'ApiError';
    this.status = status;
  }
}

/** The request failed or timed out without a complete response from the server. */
export class NetworkError extends Error {
  constructor() {
    super('request failed without a complete response');
    this.name = 'NetworkError';
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** True if `error` is temporary and does not indicate a defect in the app. */
export function isServerUnavailable(error: unknown): boolean {
  if (error instanceof ApiError)
    return error.status === 429 || error.status >= 500;
  return error instanceof NetworkError;
}

export async function ignoreStatus(
  status: number,
  request: Promise<void>,
): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (!hasStatus(error, status)) throw error;
  }
}
