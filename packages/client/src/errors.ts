import type { Problem } from '@windoor/contract';

/** The server answered, and said no. The message is a sentence in the user's language. */
export class ApiError extends Error {
  constructor(readonly problem: Problem) {
    super(problem.detail);
    this.name = 'ApiError';
  }
}

/** No answer came from our server, so a write may or may not have been applied. */
export class UnreachableError extends Error {
  constructor(cause: unknown) {
    super('The server could not be reached', { cause });
    this.name = 'UnreachableError';
  }
}
