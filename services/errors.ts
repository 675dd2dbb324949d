import type { ErrorCode, ErrorReply } from "@/protocol/errors";
import { UserError } from "@/utils/errors";

/** A failure that may pass. Queued work stays queued. */
export class TryLater extends UserError {
  override name = "TryLater";

  constructor(
    message: string,
    readonly retryAfterMs: number = 0,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Our server's answer did not come, so the request may or may not have been carried out. */
export abstract class Unreachable extends TryLater {}

/** Nothing answered, or only something like a hotel's login page. */
export class Offline extends Unreachable {
  override name = "Offline";

  constructor(cause?: unknown) {
    super("Can't reach Evermet. Check your connection and try again.", 0, { cause });
  }
}

/** A proxy answered with an error of its own, so the phone's connection works. */
export class GatewayFailure extends Unreachable {
  override name = "GatewayFailure";

  /** `code` is the HTTP status. */
  constructor(
    readonly code: number,
    cause?: unknown,
  ) {
    super("Evermet's server isn't answering right now. Try again soon.", 0, { cause });
  }
}

export class StorageFailure extends TryLater {
  override name = "StorageFailure";

  constructor(cause: unknown) {
    super("Couldn't save on this phone. Free up some space and try again.", 0, { cause });
  }

  /** For a storage call's `catch`. An error that is already fit to show passes through. */
  static raise(cause: unknown): never {
    throw cause instanceof UserError ? cause : new StorageFailure(cause);
  }
}

/** Our server said no, and would say so again. */
export class Refusal extends UserError {
  override name = "Refusal";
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
