import type { ErrorCode, ErrorReply } from "@/protocol/errors";
import { UserError } from "@/utils/errors";

/** A failure that may pass. Queued work stays queued. */
export class TryLater extends UserError {
  constructor(
    message: string,
    readonly retryAfterMs: number = 0,
  ) {
    super(message);
  }
}

/** No answer came, or it was not from our server. */
export class Unreachable extends TryLater {
  constructor() {
    super("Can't reach Evermet. Check your connection and try again.");
  }
}

export class StorageFailure extends TryLater {
  constructor(cause: unknown) {
    super("Couldn't save on this phone. Free up some space and try again.");
    this.cause = cause;
  }

  /** For a storage call's `catch`. An error that is already fit to show passes through. */
  static raise(cause: unknown): never {
    throw cause instanceof UserError ? cause : new StorageFailure(cause);
  }
}

/** Our server said no, and would say so again. */
export class Refusal extends UserError {
  readonly code: ErrorCode;

  constructor({ code, message }: ErrorReply) {
    super(message);
    this.code = code;
  }
}

/** Whether the same work would fail the same way if it were tried again. */
export function isFinal(error: unknown): error is UserError {
  return error instanceof UserError && !(error instanceof TryLater);
}
