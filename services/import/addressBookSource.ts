import { createStore } from "zustand/vanilla";

import type { ContactsAccess } from "@/types/addressBook";
import type { ServiceDevice } from "@/types/device";
import { logError } from "@/utils/logError";

import { TaskQueue } from "../storage/taskQueue";
import type { ContactList } from "./contactList";

interface AccessState {
  /** Undefined until the phone has said, and "failed" if it wouldn't. */
  access?: ContactsAccess | "failed";
}

/** Lists the phone's address book whenever the permission allows it and no file is listed. */
export class AddressBookSource {
  readonly store = createStore<AccessState>(() => ({}));
  private readonly queue = new TaskQueue();
  private isOpen = false;

  constructor(
    private readonly device: Pick<ServiceDevice, "addressBook" | "log">,
    private readonly list: ContactList,
  ) {}

  /** Also takes the place of a file. */
  async open(): Promise<void> {
    this.isOpen = true;
    this.store.setState({ access: undefined });
    void this.list.show(undefined);
    await this.refresh();
    // Android says "denied" also when it would ask again. The screen has said why by now.
    if (this.store.getState().access === "denied") await this.requestAccess();
  }

  close(): void {
    this.isOpen = false;
  }

  /** Checks the permission again, and reads the contacts, which may have changed too. */
  refresh(): Promise<void> {
    return this.update(() => this.device.addressBook.access());
  }

  requestAccess(): Promise<void> {
    return this.update(() => this.device.addressBook.requestAccess());
  }

  async chooseMore(): Promise<void> {
    await this.device.addressBook.chooseMore();
    await this.refresh();
  }

  private get isWanted(): boolean {
    return this.isOpen && !this.list.store.getState().source?.file;
  }

  private update(askAccess: () => Promise<ContactsAccess>): Promise<void> {
    return this.queue.run(async () => {
      if (!this.isWanted) return;
      const access = await askAccess().catch((error: unknown) => {
        logError(this.device.log, "ask for contacts", error);
        return "failed" as const;
      });
      if (!this.isWanted) return;
      const mayRead = access === "granted" || access === "limited";
      const shown = this.list.show(mayRead ? this.device.addressBook : undefined);
      this.store.setState({ access });
      await shown;
    });
  }
}
