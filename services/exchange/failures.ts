import { UserError } from "@/utils/errors";

import { Refusal } from "../errors";
import type { Failure } from "./exchangeState";

export class OwnCodeError extends UserError {
  constructor() {
    super("This is your own code.");
  }
}

export class DeletedSinceScanError extends UserError {
  constructor(name: string) {
    super(`${name} has been deleted from your book.`);
  }
}

export function isRevoked(error: unknown): boolean {
  return error instanceof Refusal && error.code === "card_not_found";
}

function kindOf(error: UserError): Failure["kind"] {
  if (error instanceof OwnCodeError) return "ownCode";
  if (error instanceof DeletedSinceScanError) return "deleted";
  return isRevoked(error) ? "revoked" : "other";
}

export function failureOf(error: UserError): Failure {
  return { kind: kindOf(error), message: error.message };
}
