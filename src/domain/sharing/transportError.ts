export type TransportFailure =
  | 'offline'
  | 'unreachable'
  | 'serverError'
  | 'invalidRequest'
  | 'unauthorized'
  | 'forbidden'
  | 'rateLimited'
  | 'listFull'
  | 'tooManyMembers'
  | 'cursorExpired'
  | 'signedOut'
  | 'storageFull'
  | 'keyMissing'
  | 'zoneChanged';

/** An expected failure of the share API or of iCloud. Local data and the queue stay as they are. */
export class TransportError extends Error {
  readonly code: TransportFailure;
  /** The delay that the server asked for; 0 when it named none. */
  readonly retryAfterMs: number;

  constructor(code: TransportFailure, retryAfterMs = 0) {
    super(`Transport failed with code ${code}`);
    this.name = 'TransportError';
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function isAccessDenied(failure: unknown): boolean {
  return failure === 'forbidden' || failure === 'unauthorized';
}
