export type SourceFailure =
  | 'unreachable'
  | 'timeout'
  | 'refused'
  | 'rateLimited'
  | 'serverError'
  | 'invalidResponse'
  | 'responseTooLarge';

export class SourceError extends Error {
  readonly failure: SourceFailure;

  constructor(failure: SourceFailure, message: string) {
    super(message);
    this.name = 'SourceError';
    this.failure = failure;
  }
}

/** Returns the failure of `error`. Any error but a `SourceError` was thrown while reading a response. */
export function getSourceFailure(error: unknown): SourceFailure {
  return error instanceof SourceError ? error.failure : 'invalidResponse';
}
