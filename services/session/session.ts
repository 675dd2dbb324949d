import { createStore } from "zustand/vanilla";

import type { SignedIn, User } from "@/protocol/auth";
import type { ServiceDevice } from "@/types/device";
import { UserError } from "@/utils/errors";
import { logError } from "@/utils/logError";

import { Api } from "../api/api";
import { AccountDeleted } from "../api/reply";
import { isFinal } from "../errors";
import { TaskQueue } from "../storage/taskQueue";
import { openAccount, type Account } from "./account";
import { DeletionUnconfirmed, requestDeletion } from "./deletion";
import { EndedSessions } from "./endedSessions";
import { LocalAccounts } from "./localAccounts";
import { OpenForms } from "./openForms";
import type { EndingKind, SessionPhase, SignedOutState } from "./phase";
import {
  forgetSession,
  installationIdOf,
  loadSession,
  saveSession,
  type SavedSession,
} from "./savedSession";
import { SignInCodes, type AwaitedSignInCode } from "./signInCodes";

/** Who is signed in, and the ways in and out. */
export class Session {
  readonly store = createStore<SessionPhase>(() => ({ status: "starting" }));
  readonly openForms = new OpenForms();
  readonly signInCodes: SignInCodes;
  private readonly transitions = new TaskQueue();
  private readonly accounts: LocalAccounts;
  private readonly endedSessions: EndedSessions;
  private readonly visitor: Api;
  private saved: SavedSession | null = null;
  private account: Account | undefined;
  /** The user has confirmed Delete, and has yet to be told how that came out. */
  private awaitsDeletionOutcome = false;

  constructor(private readonly device: ServiceDevice) {
    this.accounts = new LocalAccounts(device);
    this.endedSessions = new EndedSessions(device);
    this.visitor = new Api(device);
    this.signInCodes = new SignInCodes(device, this.visitor.auth);
    this.openForms.store.subscribe(() => this.account && this.leaveIfEnded(this.account.api));
    for (const signal of [device.connected, device.foreground]) {
      signal.subscribe((isOn) => isOn && this.checkEndedSessions());
    }
  }

  /** Takes up the saved session, if there is one. Call it again to retry a broken start. */
  async start(): Promise<void> {
    await this.transition(() => this.resume());
    void this.checkEndedSessions();
  }

  /** Mails a new code, which ends the one before it. */
  requestCode(typedEmail: string): Promise<AwaitedSignInCode> {
    return this.signInCodes.request(typedEmail);
  }

  async signInWithCode(email: string, code: string): Promise<void> {
    await this.begin(await this.signInCodes.verify(email, code));
  }

  /** Does nothing if the user cancels. */
  async signInWithPasskey(): Promise<void> {
    const credential = await this.device.passkeys.get(
      await this.visitor.auth.passkeyOptions("login"),
    );
    if (credential) await this.begin(await this.visitor.auth.signInWithPasskey(credential));
  }

  async signOutOthers(): Promise<void> {
    await this.signedIn().api.auth.signOut({ others: true });
  }

  /** Removes the local book, unless it holds something unsent or could not be read. */
  async signOut(): Promise<void> {
    const { saved } = this;
    await this.transition(async () => {
      // The screens go first, so that nothing is saved between the count and the removal.
      this.show({ status: "starting" });
      const isAllOnServer = await this.account?.isAllOnServer().catch(() => false);
      await this.leave({ removeBook: isAllOnServer === true });
    });
    if (!saved) return;
    // Without a connection the server's half lives on, but its token is gone from this phone.
    await new Api(this.device, saved).auth.signOut().catch(async (error) => {
      if (error instanceof AccountDeleted) await this.eraseDeleted(saved.user);
    });
  }

  /** If the session ends instead, Sign-in says whether the account was deleted. */
  async deleteAccount(): Promise<void> {
    const { api, sync, user } = this.signedIn();
    const wasInDoubt = this.awaitsDeletionOutcome;
    this.awaitsDeletionOutcome = true;
    try {
      await requestDeletion(api.auth);
    } catch (error) {
      // Any request may have been the one to hear of the ending.
      if (api.connection.ending) return this.leaveIfEnded(api);
      this.awaitsDeletionOutcome = wasInDoubt || error instanceof DeletionUnconfirmed;
      // If only the replies were lost, this round hears so, which finishes the job.
      void sync.now();
      throw error;
    }
    await this.eraseDeleted(user);
  }

  private signedIn(): Account {
    if (!this.account) throw new UserError("Sign in first.");
    return this.account;
  }

  private begin(signedIn: SignedIn): Promise<void> {
    return this.transitions.run(async () => {
      await saveSession(this.device, { ...signedIn, signInId: this.device.newId() });
      await Promise.allSettled([
        this.signInCodes.forgetAll(),
        this.endedSessions.forget(signedIn.user.email),
      ]);
      await this.resume().catch((error) => this.showBroken(error));
    });
  }

  private async resume(): Promise<void> {
    await this.closeAccount();
    await installationIdOf(this.device);
    this.saved = await loadSession(this.device);
    if (!this.saved) {
      await this.signInCodes.load();
      return this.showSignedOut();
    }
    const api: Api = new Api(this.device, {
      token: this.saved.token,
      onEnded: () => this.leaveIfEnded(api),
    });
    this.account = await openAccount(this.device, this.saved, api);
    this.account.book
      .whenLoaded()
      .catch((error) => this.whileOpen(api, () => this.showBroken(error)));
    this.awaitsDeletionOutcome = false;
    this.show({ status: "signedIn", account: this.account, hasEnded: false });
  }

  /** Runs after the transitions before it. One that fails shows the book as broken. */
  private transition(work: () => Promise<void>): Promise<void> {
    return this.transitions.run(() => work().catch((error) => this.showBroken(error)));
  }

  /** Runs a transition, unless the account that asked for it has closed by then. */
  private whileOpen(api: Api, work: (account: Account) => Promise<void>): Promise<void> {
    return this.transition(async () => {
      if (this.account?.api === api) await work(this.account);
    });
  }

  /** Open forms put this off, and meanwhile save as they do offline. A deletion waits for none. */
  private leaveIfEnded(api: Api): Promise<void> {
    return this.whileOpen(api, async (account) => {
      const { ending } = api.connection;
      if (!ending) return;
      if (ending instanceof AccountDeleted)
        return this.leave({ removeBook: true, kind: "deleted" });
      if (this.openForms.count > 0)
        return this.show({ status: "signedIn", account, hasEnded: true });
      const kind = this.awaitsDeletionOutcome ? "notDeleted" : "signedOutElsewhere";
      await this.leave({ removeBook: false, kind });
    });
  }

  /** Erases the hidden books of accounts that were deleted after this phone was signed out. */
  private async checkEndedSessions(): Promise<void> {
    try {
      for (const user of await this.endedSessions.findDeletedUsers()) await this.eraseDeleted(user);
    } catch (error) {
      logError(this.device.log, "check ended sessions", error);
    }
  }

  /** Someone else may have signed in by now, and is left undisturbed. */
  private eraseDeleted({ id, email }: User): Promise<void> {
    return this.transition(async () => {
      if (this.saved?.user.id === id) return this.leave({ removeBook: true, kind: "deleted" });
      await this.accounts.remove(id);
      await this.endedSessions.forget(email);
      if (!this.saved) await this.showSignedOut({ kind: "deleted", email });
    });
  }

  private async leave({
    removeBook,
    kind,
  }: {
    removeBook: boolean;
    kind?: EndingKind;
  }): Promise<void> {
    const { saved } = this;
    await this.closeAccount();
    if (saved && removeBook) await this.accounts.remove(saved.user.id);
    // Even a book that would not open has reminders. None of this may block the way out.
    const { notifier, shareSheet } = this.device;
    await Promise.allSettled([
      notifier.cancelAll(),
      notifier.dismissShown(),
      shareSheet.clearFiles(),
      saved && kind && !removeBook && this.endedSessions.keep(saved),
    ]);
    await forgetSession(this.device);
    this.saved = null;
    await this.showSignedOut(saved && kind ? { kind, email: saved.user.email } : undefined);
  }

  private async closeAccount(): Promise<void> {
    const { account } = this;
    this.account = undefined;
    await account?.close();
  }

  private async showSignedOut(ending?: SignedOutState["ending"]): Promise<void> {
    this.show({
      status: "signedOut",
      ending,
      unsent: await this.accounts.findUnsent(ending?.email),
    });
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
