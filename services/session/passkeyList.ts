import { createStore } from "zustand/vanilla";

import type { ListedPasskey } from "@/protocol/auth";
import type { ServiceDevice } from "@/types/device";
import { logError } from "@/utils/logError";

import type { AuthRoutes } from "../api/authRoutes";

interface PasskeyListState {
  /** Oldest first. */
  passkeys: readonly ListedPasskey[];
  /** The last try at fetching them failed. */
  isUnavailable: boolean;
}

/** An account's passkeys. Only the server has the list. */
export class PasskeyList {
  readonly store = createStore<PasskeyListState>(() => ({ passkeys: [], isUnavailable: false }));

  constructor(
    private readonly device: Pick<ServiceDevice, "log" | "passkeys">,
    private readonly auth: AuthRoutes,
  ) {}

  /** Never rejects. */
  async load(): Promise<void> {
    try {
      this.store.setState({ passkeys: await this.auth.listPasskeys(), isUnavailable: false });
    } catch (error) {
      logError(this.device.log, "list passkeys", error);
      this.store.setState({ passkeys: [], isUnavailable: true });
    }
  }

  /** False if the user cancels. */
  async add(): Promise<boolean> {
    const credential = await this.device.passkeys.create(
      await this.auth.passkeyOptions("register"),
    );
    if (!credential) return false;
    await this.auth.registerPasskey(credential);
    await this.load();
    return true;
  }

  async remove(id: string): Promise<void> {
    await this.auth.removePasskey(id);
    await this.load();
  }
}
