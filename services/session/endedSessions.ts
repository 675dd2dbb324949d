import { z } from "zod";

import { signedInSchema, type SignedIn, type User } from "@/protocol/auth";
import type { ServiceDevice } from "@/types/device";

import { Api } from "../api/api";

export const ENDED_SESSIONS_KEY = "endedSessions";

/**
 * The sessions that the server ended while their books stayed on this phone. Such a token opens
 * nothing, but the server still tells it if its account has been deleted.
 */
export class EndedSessions {
  constructor(private readonly device: Pick<ServiceDevice, "clock" | "secrets" | "transport">) {}

  async keep({ token, user }: SignedIn): Promise<void> {
    await this.save([...(await this.load()), { token, user }]);
  }

  async forget(email: string): Promise<void> {
    await this.save((await this.load()).filter(({ user }) => user.email !== email));
  }

  /** Leaves out those about whom the server gave no answer. */
  async findDeletedUsers(): Promise<User[]> {
    const deleted = [];
    for (const { token, user } of await this.load()) {
      const { auth } = new Api(this.device, { token });
      if (await auth.wasAccountDeleted().catch(() => false)) deleted.push(user);
    }
    return deleted;
  }

  private async load(): Promise<SignedIn[]> {
    const saved = await this.device.secrets.get(ENDED_SESSIONS_KEY);
    return z.array(signedInSchema).parse(JSON.parse(saved ?? "[]"));
  }

  private save(sessions: SignedIn[]): Promise<void> {
    const { secrets } = this.device;
    return sessions.length > 0
      ? secrets.set(ENDED_SESSIONS_KEY, JSON.stringify(sessions))
      : secrets.remove(ENDED_SESSIONS_KEY);
  }
}
