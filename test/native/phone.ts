import { addPerson, BEN } from "@/test/faults/helpers";
import { twoFriends } from "@/test/support/friends";
import type { TestServer } from "@/test/support/phone";

import type { Os } from "./fakes/permission";
import { createSystem } from "./fakes/system";
import { startRuntime } from "./runtime";

export const OS = process.env.EXPO_OS as Os;

// In the test's own time, which passes only while it waits, so a busy machine changes nothing.
const PATIENCE = { timeout: 10_000, interval: 200 };
const BETWEEN_TAPS_MS = 500;

/** The released app on a fake phone, used through its screens. */
class NativePhone {
  readonly system = createSystem(OS);
  hasSignal = true;
  private runtime!: ReturnType<typeof startRuntime>;
  /** Undefined while there is no activity, or on iOS no scene. */
  screen;

  constructor(private readonly server: TestServer) {}

  /** A cold start. */
  async launch(link?: string) {
    this.system.linking.url = link ?? null;
    this.runtime = startRuntime(this.system, async (path, request) => {
      if (!this.hasSignal) throw new Error("fetch failed");
      return this.server.transport(path, request);
    });
    await this.createActivity();
  }

  async kill() {
    if (this.screen) await this.destroyActivity();
    jest.clearAllTimers();
    await this.system.sqlite.closeAll();
  }

  async createActivity() {
    this.screen = this.runtime.library.render(this.runtime.root);
    await this.act(() => this.runtime.setAppState("active"));
  }

  /** The screens go, and the process lives on. */
  async destroyActivity() {
    await this.act(() => this.runtime.setAppState("background"));
    await this.act(() => this.screen.unmount());
    this.screen = undefined;
  }

  /** Leaves the app, does something elsewhere, and comes back. */
  async whileAway(task: () => unknown) {
    await this.act(() => this.runtime.setAppState("background"));
    await this.act(task);
    await this.act(() => this.runtime.setAppState("active"));
  }

  /** Taps a link in another app. Only an activity that already exists is sent an event. */
  async openLink(url: string) {
    this.system.linking.url = url;
    await (this.screen ? this.whileAway(() => this.runtime.emitUrl(url)) : this.createActivity());
  }

  async changeInSettings(change: () => unknown) {
    const { openSettings } = this.runtime.Linking;
    openSettings.mockClear();
    await this.tap("Open settings");
    expect(openSettings).toHaveBeenCalledTimes(1);
    await this.whileAway(change);
  }

  until<T>(check: () => T): Promise<T> {
    return this.runtime.library.waitFor(check, PATIENCE);
  }

  shows(text: string | RegExp): boolean {
    return this.screen.queryAllByText(text).length > 0;
  }

  sees(text: string | RegExp) {
    return this.until(() => this.screen.getAllByText(text));
  }

  /** Taps the frontmost control with this name, which is the last one drawn. */
  async tap(name: string | RegExp, role: string | RegExp = "button") {
    const { library, Modal } = this.runtime;
    const controls = await this.until(() =>
      this.screen.getAllByRole(role, { name, disabled: false }),
    );
    await this.act(() => jest.advanceTimersByTime(BETWEEN_TAPS_MS));
    const openModals = this.screen
      .UNSAFE_queryAllByType(Modal)
      .flatMap(({ instance, props }) => (props.visible ? instance : []));
    await this.act(() => library.fireEvent.press(controls.at(-1), { nativeEvent: {} }));
    // Only iOS tells when a modal has gone.
    for (const { props } of OS === "ios" ? openModals : []) {
      if (!props.visible) await this.act(() => props.onDismiss?.());
    }
  }

  async type(label: string | RegExp, text: string) {
    const field = await this.until(() => this.screen.getByLabelText(label));
    await this.act(() => this.runtime.library.fireEvent.changeText(field, text));
  }

  async signIn(email: string) {
    await this.type("Email", email);
    await this.tap("Send me a code");
    await this.sees(/We sent a code/);
    await this.type("Code", this.server.lastCodeFor(email));
    await this.until(() => expect(this.shows(/We sent a code/)).toBe(false));
  }

  async openFromMenu(name: string) {
    await this.tap("Menu");
    await this.tap(name);
  }

  /** From Book, and back to it. */
  async switchOnReminders() {
    await this.openFromMenu("Reminders");
    await this.tap("Birthday reminders", "switch");
    await this.until(() => expect(this.system.notifications.waitingTitles()).not.toEqual([]));
    await this.tap("Back");
  }

  private act(task: () => unknown): Promise<void> {
    return this.runtime.library.act(async () => void task());
  }
}

let cleanUp: () => Promise<void>;

// The first launch compiles the whole app, which can take longer than a test may.
beforeAll(async () => {
  await (await newPhone()).phone.launch();
  await cleanUp();
}, 600_000);
afterEach(() => cleanUp());

/** Ben's new phone, with the app installed. Ben's account, and his friend Maya, are on the server. */
export async function newPhone() {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  const friends = await twoFriends();
  const { server } = friends;
  const phone = new NativePhone(server);
  cleanUp = async () => {
    await phone.kill();
    phone.system.disk.erase();
    jest.useRealTimers();
    await server.close();
  };
  return { ...friends, phone, system: phone.system };
}

/** Signed in as Ben, whose book holds Ana Ruiz and her birthday. */
export async function signedInPhone() {
  const setUp = await newPhone();
  const { ben, phone } = setUp;
  await addPerson(ben, "Ana", { lastName: "Ruiz", birthdayDay: 9, birthdayMonth: 5 });
  await ben.sync();
  await phone.launch();
  await phone.signIn(BEN);
  await phone.sees("Ana Ruiz");
  return setUp;
}
