import { createStore, type StoreApi } from "zustand/vanilla";

import { LEADS, type Lead, type ReminderSettings } from "@/protocol/reminders";
import type { ServiceDevice } from "@/types/device";
import type { Reminder } from "@/types/notifier";
import type { KeyValueStore } from "@/types/storage";
import type { Permission, Unsubscribe } from "@/types/system";
import { logError } from "@/utils/logError";
import { planReminders } from "@/utils/reminders/plan";

import type { Book } from "../book/book";
import type { Records } from "../storage/records";
import { TaskQueue } from "../storage/taskQueue";
import { SyncedReminderSettings } from "./settings";

// Lets a save draw its result first, and a run of changes count as one.
const QUIET_MS = 500;

interface RemindersState {
  /** "blocked": the phone does not allow notifications. "incomplete": it failed to take some. */
  status: "off" | "blocked" | "set" | "incomplete";
  /** Soonest first. The first of them may have fired since they were planned. */
  planned: readonly Reminder[];
}

type RemindersDevice = Pick<ServiceDevice, "clock" | "foreground" | "locale" | "log" | "notifier">;

interface RemindersParts {
  book: Book;
  records: Records;
  storage: KeyValueStore;
  device: RemindersDevice;
}

/** Keeps the phone's waiting notifications in step with one account's birthdays. */
export class Reminders {
  readonly store = createStore<RemindersState>(() => ({ status: "off", planned: [] }));
  readonly settings: StoreApi<ReminderSettings>;
  private readonly queue = new TaskQueue();
  private readonly subscriptions: Unsubscribe[];
  private cancelTimer: Unsubscribe | undefined;
  private waiting: Promise<void> | undefined;
  /** The plan that the phone holds in full, as JSON. Unknown at launch and after a failure. */
  private heldPlan: string | undefined;
  private hasAsked = false;
  private isClosed = false;

  private constructor(
    private readonly book: Book,
    private readonly device: RemindersDevice,
    private readonly saved: SyncedReminderSettings,
  ) {
    this.settings = saved.store;
    this.subscriptions = [
      book.store.subscribe(() => this.replanSoon()),
      saved.store.subscribe(() => this.replanSoon()),
      // On leaving too, since a timer does not run in the background.
      device.foreground.subscribe(() => void this.replan()),
    ];
    this.replanSoon();
  }

  static async open({ book, records, storage, device }: RemindersParts): Promise<Reminders> {
    return new Reminders(book, device, await SyncedReminderSettings.open(records, storage));
  }

  /** It stays on after a refusal, so that allowing notifications later is all that it takes. */
  async setEnabled(enabled: boolean): Promise<void> {
    if (enabled) {
      // After a refusal Android may be asked again, and takes a second refusal as final.
      this.hasAsked = true;
      await this.device.notifier.requestPermission();
    }
    await this.saved.update(() => ({ enabled }));
    void this.replan();
  }

  async setLead(lead: Lead, isOn: boolean): Promise<void> {
    await this.saved.update(({ leadDays }) => ({
      leadDays: LEADS.filter((other) => (other === lead ? isOn : leadDays.includes(other))),
    }));
    void this.replan();
  }

  async setTime(time: string): Promise<void> {
    await this.saved.update(() => ({ time }));
    void this.replan();
  }

  /** Runs a replan that starts after this call. It never rejects: `status` says how it went. */
  replan(): Promise<void> {
    this.cancelTimer?.();
    this.waiting ??= this.queue.run(() => {
      this.waiting = undefined;
      return this.plan().catch((error) => this.fail(error));
    });
    return this.waiting;
  }

  /** Once this resolves, nothing more is scheduled. It never rejects. */
  async close(): Promise<void> {
    this.isClosed = true;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    await this.replan();
  }

  private replanSoon(): void {
    this.cancelTimer?.();
    this.cancelTimer = this.device.clock.after(QUIET_MS, () => void this.replan());
  }

  /** Reminders that were switched on at another phone make this one ask, once in a launch. */
  private async permission(): Promise<Permission> {
    const { foreground, notifier } = this.device;
    const permission = await notifier.permission();
    if (permission !== "undetermined" || this.hasAsked || !foreground.current()) return permission;
    this.hasAsked = true;
    // Not awaited: the prompt can stay up for good, and would hold up a sign-out.
    void notifier.requestPermission().then(
      () => this.replan(),
      (error) => this.fail(error),
    );
    return permission;
  }

  private fail(error: unknown): void {
    logError(this.device.log, "reminders", error);
    this.store.setState({ status: "incomplete", planned: [] });
  }

  private async plan(): Promise<void> {
    if (this.isClosed) return;
    const { clock, locale } = this.device;
    const settings = this.settings.getState();
    if (!settings.enabled) return this.apply([], "off");
    if ((await this.permission()) !== "granted") return this.apply([], "blocked");

    // A plan from part of the book would cancel the reminders of the rest.
    if (!this.book.store.getState().loaded) return;
    const groups = this.book.birthdayGroups();
    await this.apply(planReminders(groups, settings, clock.now(), locale.languageTag), "set");
  }

  private async apply(plan: Reminder[], status: RemindersState["status"]): Promise<void> {
    const { notifier } = this.device;
    const json = JSON.stringify(plan);
    if (json !== this.heldPlan) {
      this.heldPlan = undefined;
      await notifier.cancelAll();
      const results = await Promise.allSettled(plan.map((reminder) => notifier.schedule(reminder)));
      const failure = results.find((result) => result.status === "rejected");
      if (failure) throw failure.reason;
      this.heldPlan = json;
    }
    this.store.setState({ status, planned: plan });
  }
}
