import { setImmediate as nextTurn } from "node:timers/promises";

import type { Change } from "@/protocol/changes";
import type { PersonFields } from "@/protocol/person";
import { ERROR_STATUS, type ErrorCode } from "@/protocol/errors";
import { startMemoryServer, type MemoryServer } from "@/test/server/memoryServer";
import { TestPhone } from "@/test/support/phone";
import type { ServiceDevice } from "@/types/device";
import type { HttpReply } from "@/types/system";
import { blankPerson } from "@/utils/people/fields";

export const MAYA = "maya@example.com";
export const BEN = "ben@example.com";
export const DAY_MS = 86_400_000;
export const UNKNOWN_TOKEN = "A".repeat(22);

/** Gives each test in the file a server of its own. */
export function freshServerForEachTest() {
  let server: MemoryServer;
  beforeEach(async () => (server = await startMemoryServer()));
  afterEach(() => server.close());
  return {
    server: () => server,
    phoneOf: (email: string, device?: Partial<ServiceDevice>) =>
      new TestPhone(server, device).signIn(email),
    namesOnServer: (userId: string) =>
      server.store
        .recordsOf(userId)
        .flatMap(({ payload }) => (payload as Partial<PersonFields> | null)?.firstName ?? [])
        .sort(),
  };
}

export function addPerson(phone: TestPhone, firstName: string, more?: Partial<PersonFields>) {
  return phone.account.book.add({ ...blankPerson("manual"), firstName, ...more });
}

export function addCrowd(phone: TestPhone, size: number, more?: Partial<PersonFields>) {
  return phone.account.book.write(() =>
    Array.from({ length: size }, (_, index) => ({
      id: phone.device.newId(),
      fields: { ...blankPerson("import"), firstName: `Guest ${index}`, ...more },
    })),
  );
}

export function queueScan(phone: TestPhone, token: string, sendBack = false) {
  return phone.account.exchange.queue(token, { howMet: "Night train", sendBack });
}

export const namesOn = (phone: TestPhone) => phone.people.map(({ firstName }) => firstName);
export const syncStateOf = (phone: TestPhone) => phone.account.sync.store.getState();
export const sessionStateOf = (phone: TestPhone) => phone.session.store.getState();

/** The changes in each push that the phone has made. */
export function pushesOf({ requests }: TestPhone): Change[][] {
  return requests.flatMap(({ path, body }) =>
    path === "/sync/push" ? [JSON.parse(body!).changes] : [],
  );
}

/** The names of the files and keys that the phone holds for one account. */
export function tracesOf({ device }: TestPhone, userId: string) {
  const names = [...device.databases.files.keys(), ...device.storage.values.keys()];
  return names.filter((name) => name.includes(userId));
}

export function reply(status: number, body: string, retryAfter?: string): HttpReply {
  const headers = new Headers(retryAfter ? { "Retry-After": retryAfter } : {});
  return { status, headers, text: async () => body };
}

export function ourError(code: ErrorCode, retryAfter?: string) {
  const body = JSON.stringify({ code, message: `The server says ${code}.` });
  return reply(ERROR_STATUS[code], body, retryAfter);
}

export const never = () => new Promise<never>(() => undefined);

/** For what the app does by itself. */
export async function until(holds: () => unknown) {
  for (let tries = 0; !holds(); tries++) {
    if (tries === 20_000) throw new Error(`This never came true: ${holds}`);
    await new Promise((resolve) => setTimeout(resolve));
  }
}

/** Moves the phone's clock, and lets the app run until it next waits for the server or a timer. */
export async function pass(phone: TestPhone, ms: number) {
  phone.device.clock.advance(ms);
  await nextTurn();
}

/** Keeps back the reply to the next request whose path matches, until `release` is called. */
export function holdReply(phone: TestPhone, path: RegExp) {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const served = new Promise<void>((resolve) => {
    phone.intercept = async (requested, forward) => {
      if (!path.test(requested)) return forward();
      phone.intercept = undefined;
      const held = await forward();
      resolve();
      return released.then(() => held);
    };
  });
  return { served, release };
}
