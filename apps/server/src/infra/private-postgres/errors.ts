type Reason = 'in_use' | 'not_installed' | 'no_database' | 'failed';

/** Its message is written for the person at the terminal: print it without a stack. */
export class PrivatePostgresError extends Error {
  override readonly name = 'PrivatePostgresError';
  readonly reason: Reason;

  constructor(reason: Reason, message: string) {
    super(message);
    this.reason = reason;
  }
}
