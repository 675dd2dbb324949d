import type { Notifier, Reminder } from "@/types/notifier";
import type { Permission } from "@/types/system";

interface FakeNotifier extends Notifier {
  /** What the system's settings say now. */
  status: Permission;
  /** What the user will answer at the prompt. */
  answer: Permission;
  /** Every call that changes something, in order. */
  calls: ("requestPermission" | "schedule" | "cancelAll" | "dismissShown")[];
  /** The reminders that are waiting. */
  scheduled: Reminder[];
  tap(personId: string): void;
}

export function createFakeNotifier(): FakeNotifier {
  const listeners = new Set<(personId: string) => void>();
  const fake: FakeNotifier = {
    status: "undetermined",
    answer: "granted",
    calls: [],
    scheduled: [],
    tap: (personId) => listeners.forEach((listener) => listener(personId)),
    permission: async () => fake.status,
    async requestPermission() {
      fake.calls.push("requestPermission");
      if (fake.status === "undetermined") fake.status = fake.answer;
      return fake.status;
    },
    async schedule(reminder) {
      fake.calls.push("schedule");
      fake.scheduled.push(reminder);
    },
    async cancelAll() {
      fake.calls.push("cancelAll");
      fake.scheduled = [];
    },
    async dismissShown() {
      fake.calls.push("dismissShown");
    },
    onOpened(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return fake;
}
