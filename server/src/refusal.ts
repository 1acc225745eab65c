const STATUS_CODES = {
  invalidRequest: 400,
  unauthorized: 401,
  forbidden: 403,
  notFound: 404,
  cursorExpired: 409,
  tooManyMembers: 409,
  bodyTooLarge: 413,
  listFull: 413,
  rateLimited: 429,
};

/** A request that the server declines. `message` is sent to the client and must not quote the request. */
export class Refusal extends Error {
  readonly reason: keyof typeof STATUS_CODES;
  readonly statusCode: number;

  constructor(reason: keyof typeof STATUS_CODES, message: string) {
    super(message);
    this.name = 'Refusal';
    this.reason = reason;
    this.statusCode = STATUS_CODES[reason];
  }
}
