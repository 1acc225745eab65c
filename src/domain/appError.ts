export type AppErrorCode =
  'plusRequired' | 'reminderMissing' | 'reminderInactive' | 'futureDate' | 'invalidInput' | 'sharedListReadOnly';

/** A refusal that the user can act on. `code` selects the user text; `message` must contain no user data. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}
