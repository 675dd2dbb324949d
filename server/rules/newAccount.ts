import { randomUUID } from "node:crypto";

import type { User } from "@/protocol/auth";
import type { Change } from "@/protocol/changes";
import type { Code } from "@/protocol/codes";

import { newCode } from "./codes";

export interface NewAccount {
  user: User;
  mainCode: Code;
  firstRecord: Change;
}

/** An empty book, one code, and a card that holds the email, dated so that any edit beats it. */
export function newAccount(email: string, now: number): NewAccount {
  return {
    user: { id: randomUUID(), email, createdAt: new Date(now).toISOString() },
    mainCode: newCode("Main", now),
    firstRecord: {
      type: "card",
      id: "email",
      updatedAt: new Date(0).toISOString(),
      deleted: false,
      payload: { value: email },
    },
  };
}
