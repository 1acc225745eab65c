import { TransportError, type TransportFailure } from '../domain/sharing/transportError';

export type RequestResult<T = void> = { status: 'done'; value: T } | { status: 'failed'; failure: TransportFailure };

/** Turns a `TransportError` of `work` into a result. Other errors are thrown. */
export async function attemptRequest<T>(work: () => Promise<T>): Promise<RequestResult<T>> {
  try {
    return { status: 'done', value: await work() };
  } catch (error) {
    if (error instanceof TransportError) return { status: 'failed', failure: error.code };
    throw error;
  }
}
