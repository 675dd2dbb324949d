import { randomUUID } from "node:crypto";

import { Session } from "@/services/session/session";
import { createFakeAddressBook } from "@/test/fakes/addressBook";
import { createMemoryDatabases } from "@/test/fakes/databases";
import { createFakeFilePicker } from "@/test/fakes/filePicker";
import { createFakeNotifier } from "@/test/fakes/notifier";
import {
  createFakeClock,
  createFakeLogger,
  createFakeShareSheet,
  createFakeSignal,
  createFakeStore,
} from "@/test/fakes/system";
import type { ServiceDevice } from "@/types/device";
import type { HttpReply, HttpRequest, Transport } from "@/types/system";

export interface TestServer {
  transport: Transport;
  lastCodeFor(email: string): string | undefined | Promise<string>;
}

/** Stands between a phone and the server. `forward` delivers the request. */
export type Interceptor = (
  path: string,
  forward: () => Promise<HttpReply>,
  request: HttpRequest,
) => Promise<HttpReply>;

export function createFakeDevice(transport: Transport) {
  return {
    serverUrl: "https://evermet.example.com",
    transport,
    log: createFakeLogger(),
    clock: createFakeClock(Date.now()),
    newId: (): string => randomUUID(),
    databases: createMemoryDatabases(),
    storage: createFakeStore(),
    secrets: createFakeStore(),
    connected: createFakeSignal(true),
    foreground: createFakeSignal(true),
    locale: { languageTag: "en-US", region: "US" },
    addressBook: createFakeAddressBook(),
    filePicker: createFakeFilePicker(),
    notifier: createFakeNotifier(),
    passkeys: { isSupported: () => false, create: async () => null, get: async () => null },
    shareSheet: createFakeShareSheet(),
  } satisfies ServiceDevice;
}

type FakeDevice = ReturnType<typeof createFakeDevice>;

/** The real services on real SQLite. Its clock stands still, so it syncs only when told to. */
export class TestPhone {
  readonly device: FakeDevice;
  readonly requests: { path: string; body?: string }[] = [];
  session: Session;
  intercept: Interceptor | undefined;

  constructor(
    private readonly server: TestServer,
    overrides: Partial<ServiceDevice> = {},
  ) {
    const transport: Transport = async (path, request) => {
      if (!this.device.connected.current()) throw new Error("No connection.");
      this.requests.push({ path, body: request.body });
      const forward = () => server.transport(path, request);
      return new Promise((resolve, reject) => {
        request.signal.addEventListener("abort", () => reject(new Error("Aborted.")));
        (this.intercept?.(path, forward, request) ?? forward()).then(resolve, reject);
      });
    };
    this.device = { ...createFakeDevice(transport), ...overrides } as FakeDevice;
    this.session = new Session(this.device);
  }

  get account() {
    const state = this.session.store.getState();
    if (state.status !== "signedIn") throw new Error(`The phone is ${JSON.stringify(state)}.`);
    return state.account;
  }

  get people() {
    return this.account.book.store.getState().entries.map(({ person }) => person);
  }

  /** The token that My card shows. */
  get token() {
    const { codes } = this.account;
    return codes.get(codes.store.getState().chosenId)!.token;
  }

  async enterCode(email: string) {
    await this.session.start();
    await this.session.requestCode(email);
    await this.session.signInWithCode(email, (await this.server.lastCodeFor(email))!);
  }

  /** Signs in, chooses to send whatever an earlier sign-in left, and syncs. */
  async signIn(email: string) {
    await this.enterCode(email);
    await this.account.held.send();
    await this.sync();
    return this;
  }

  sync() {
    return this.account.sync.now();
  }

  setOnline(isOnline: boolean) {
    this.device.connected.set(isOnline);
  }

  /** Quits the app and launches it again. */
  async restart() {
    await this.account.close();
    for (const signal of [this.device.connected, this.device.foreground]) signal.forgetListeners();
    this.session = new Session(this.device);
    await this.session.start();
  }
}
