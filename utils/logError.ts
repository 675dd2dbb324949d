import type { LoggedError, Logger } from "@/types/system";

const MOST_CAUSES = 5;
const MOST_FRAMES = 5;
const ERROR_CODE = /^\w{1,40}$/;

function describe(error: Error & { code?: unknown }): LoggedError {
  const { name, message, stack = "", code = "" } = error;
  const frames = stack.replace(message, "").match(/^\s+at .*/gm) ?? [];
  return {
    name,
    ...(ERROR_CODE.test(String(code)) && { code: String(code) }),
    frames: frames.slice(0, MOST_FRAMES).map((frame) => frame.trim()),
  };
}

/** Logs an error and its causes. Messages are left out, since they can quote the user's data. */
export function logError(log: Logger, task: string, error: unknown): void {
  const errors: LoggedError[] = [];
  for (let next = error; next instanceof Error && errors.length < MOST_CAUSES; next = next.cause) {
    errors.push(describe(next));
  }
  log({ task, errors });
}
