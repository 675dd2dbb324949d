import { createStore } from "zustand/vanilla";

import { signInEmailSchema, type SignedIn } from "@/protocol/auth";
import type { ServiceDevice } from "@/types/device";
import type { Unsubscribe } from "@/types/system";
import { parseInput, UserError } from "@/utils/errors";
import { logError } from "@/utils/logError";

import { Api } from "../api/api";
import { AccountDeleted } from "../api/reply";
import { isFinal, TryLater, Unreachable } from "../errors";
import { TaskQueue } from "../storage/taskQueue";
import { openAccount, type Account } from "./account";
import { LocalAccounts, type UnsentChanges } from "./localAccounts";
import {
  forgetSession,
  installationIdOf,
  loadSession,
  saveSession,
  type SavedSession,
} from "./savedSession";

export type SessionPhase =
  | { status: "starting" }
  /** `endedFor` is the address whose session the server ended. Its book is still on the phone. */
  | { status: "signedOut"; endedFor?: string; unsent?: UnsentChanges }
  | { status: "signedIn"; account: Account }
  /** The book would not open. Nothing has been removed. */
  | { status: "broken"; message: string };

const DELETION_UNANSWERED_MESSAGE =
  "Can't reach Evermet. Check your connection and try again. If the deletion did get through, this phone signs out once it is back online.";

/** Who is signed in, and the ways in and out. */
export class Session {
  readonly store = createStore<SessionPhase>(() => ({ status: "starting" }));
  private readonly transitions = new TaskQueue();
  private readonly accounts: LocalAccounts;
  private readonly visitor: Api;
  private saved: SavedSession | null = null;
  private account: Account | undefined;
  private screenKeepers = 0;

  constructor(private readonly device: ServiceDevice) {
    this.accounts = new LocalAccounts(device);
    this.visitor = new Api(device);
  }

  /** Takes up the saved session, if there is one. Call it again to retry a broken start. */
  start(): Promise<void> {
    return this.transitions.run(() => this.resume());
  }

  /** Mails a code, and gives the address as the server knows it. */
  async requestCode(typedEmail: string): Promise<string> {
    const email = parseInput(signInEmailSchema, typedEmail);
    await this.visitor.auth.requestCode(email);
    return email;
  }

  async signInWithCode(email: string, code: string): Promise<void> {
    await this.begin(await this.visitor.auth.verifyCode(email, code));
  }

  /** Does nothing if the user cancels. */
  async signInWithPasskey(): Promise<void> {
    const credential = await this.device.passkeys.get(
      await this.visitor.auth.passkeyOptions("login"),
    );
    if (credential) await this.begin(await this.visitor.auth.signInWithPasskey(credential));
  }

  /** False if the user cancels. */
  async addPasskey(): Promise<boolean> {
    const { api } = this.signedIn();
    const credential = await this.device.passkeys.create(await api.auth.passkeyOptions("register"));
    if (credential) await api.auth.registerPasskey(credential);
    return credential !== null;
  }

  async signOutOthers(): Promise<void> {
    await this.signedIn().api.auth.signOut({ others: true });
  }

  /** Removes the local book, unless it holds something unsent or could not be read. */
  async signOut(): Promise<void> {
    const token = this.saved?.token;
    await this.transitions.run(async () => {
      // The screens go first, so that nothing is saved between the count and the removal.
      this.show({ status: "starting" });
      const isAllOnServer = await this.account?.isAllOnServer().catch(() => false);
      await this.leave({ removeBook: isAllOnServer === true });
    });
    // Without a connection the server's half lives on, but its token is gone from this phone.
    if (token) await new Api(this.device, { token }).auth.signOut().catch(() => undefined);
  }

  async deleteAccount(): Promise<void> {
    const { api, sync } = this.signedIn();
    await api.auth.deleteAccount().catch((error: unknown) => {
      // Another request may have heard it first.
      if (api.connection.ending instanceof AccountDeleted) return;
      // If only the reply was lost, this round hears so, which finishes the job.
      void sync.now();
      throw error instanceof Unreachable ? new TryLater(DELETION_UNANSWERED_MESSAGE) : error;
    });
    await this.whileOpen(api, () => this.leave({ removeBook: true }));
  }

  /**
   * Puts off the return to sign-in, should the server end the session, until the returned function
   * is called. Meanwhile the book works as it does offline.
   */
  keepScreens(): Unsubscribe {
    this.screenKeepers += 1;
    return () => {
      this.screenKeepers -= 1;
      if (this.account?.api.connection.ending) this.leaveEnded(this.account.api);
    };
  }

  private signedIn(): Account {
    if (!this.account) throw new UserError("Sign in first.");
    return this.account;
  }

  private begin(signedIn: SignedIn): Promise<void> {
    return this.transitions.run(async () => {
      await saveSession(this.device, { ...signedIn, signInId: this.device.newId() });
      await this.resume();
    });
  }

  private async resume(): Promise<void> {
    try {
      await this.closeAccount();
      await installationIdOf(this.device);
      this.saved = await loadSession(this.device);
      if (!this.saved) return await this.showSignedOut();
      const api: Api = new Api(this.device, {
        token: this.saved.token,
        onEnded: () => this.leaveEnded(api),
      });
      this.account = await openAccount(this.device, this.saved, api);
      this.account.book
        .whenLoaded()
        .catch((error) => this.handle(api, () => Promise.reject(error)));
      this.show({ status: "signedIn", account: this.account });
    } catch (error) {
      await this.showBroken(error);
    }
  }

  /** Runs a transition, unless the account that asked for it has closed by then. */
  private whileOpen(api: Api, transition: () => Promise<void>): Promise<void> {
    return this.transitions.run(async () => {
      if (this.account?.api === api) await transition();
    });
  }

  /** For a transition that no screen is waiting on. */
  private handle(api: Api, transition: () => Promise<void>): void {
    void this.whileOpen(api, () => transition().catch((error) => this.showBroken(error)));
  }

  private leaveEnded(api: Api): void {
    this.handle(api, async () => {
      if (api.connection.ending instanceof AccountDeleted) await this.leave({ removeBook: true });
      else if (this.screenKeepers === 0) {
        await this.leave({ removeBook: false, endedFor: this.signedIn().user.email });
      }
    });
  }

  private async leave({
    removeBook,
    endedFor,
  }: {
    removeBook: boolean;
    endedFor?: string;
  }): Promise<void> {
    try {
      const unsent = await this.account?.countUnsent().catch(() => undefined);
      await this.closeAccount();
      const userId = this.saved?.user.id ?? "";
      if (removeBook) await this.accounts.remove(userId);
      // Even a book that would not open has reminders. None of this may block the way out.
      const { notifier, shareSheet } = this.device;
      await Promise.allSettled([
        notifier.cancelAll(),
        notifier.dismissShown(),
        shareSheet.clearFiles(),
        unsent === undefined || this.accounts.noteUnsent(userId, unsent),
      ]);
      await forgetSession(this.device);
      this.saved = null;
      await this.showSignedOut(endedFor);
    } catch (error) {
      await this.showBroken(error);
    }
  }

  private async closeAccount(): Promise<void> {
    const { account } = this;
    this.account = undefined;
    await account?.close();
  }

  private async showSignedOut(endedFor?: string): Promise<void> {
    this.show({ status: "signedOut", endedFor, unsent: await this.accounts.findUnsent(endedFor) });
  }

  /** Closes the account, so that a book that can't be read is neither synced nor removed. */
  private async showBroken(error: unknown): Promise<void> {
    logError(this.device.log, "session", error);
    await this.closeAccount().catch(() => undefined);
    const message = isFinal(error)
      ? error.message
      : "Evermet couldn't use this phone's storage. Check that there is free space, then try again.";
    this.show({ status: "broken", message });
  }

  private show(state: SessionPhase): void {
    this.store.setState(state, true);
  }
}
