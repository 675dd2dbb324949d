import type { ListedPasskey } from "@/protocol/auth";
import type { Store } from "@/server/store";

import type { Tables } from "./tables";

export function passkeyStore(tables: Tables): Store["passkeys"] {
  const { sessions, passkeys, challenges } = tables;
  const datesById = new Map<string, Omit<ListedPasskey, "id">>();
  return {
    async addChallenge(challenge) {
      challenges.set(challenge.value, challenge);
    },
    async takeChallenge(value) {
      const challenge = challenges.get(value);
      challenges.delete(value);
      return challenge;
    },
    async add({ userId, tokenHash }, passkey, now) {
      if (!sessions.has(tokenHash) || passkeys.has(passkey.id)) return false;
      passkeys.set(passkey.id, { ...passkey, userId });
      datesById.set(passkey.id, { createdAt: now.toISOString() });
      return true;
    },
    listOf: async (userId) =>
      [...passkeys.values()]
        .filter((held) => held.userId === userId)
        .map(({ id }) => ({ id, ...datesById.get(id) })),
    async remove(userId, id) {
      if (passkeys.get(id)?.userId === userId) passkeys.delete(id);
    },
    find: async (id) => passkeys.get(id),
    async signIn({ id, counter }, session, now) {
      const passkey = passkeys.get(id);
      if (!passkey) return false;
      passkey.counter = counter;
      datesById.set(id, { ...datesById.get(id), lastUsedAt: now.toISOString() });
      sessions.set(session.tokenHash, session);
      return true;
    },
  };
}
