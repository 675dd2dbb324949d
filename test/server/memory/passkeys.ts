import type { Store } from "@/server/store";

import type { Tables } from "./tables";

export function passkeyStore(tables: Tables): Store["passkeys"] {
  const { sessions, passkeys, challenges } = tables;
  return {
    async addChallenge(challenge) {
      challenges.set(challenge.value, challenge);
    },
    async takeChallenge(value) {
      const challenge = challenges.get(value);
      challenges.delete(value);
      return challenge;
    },
    async add({ userId, tokenHash }, passkey) {
      if (!sessions.has(tokenHash) || passkeys.has(passkey.id)) return false;
      passkeys.set(passkey.id, { ...passkey, userId });
      return true;
    },
    idsOf: async (userId) =>
      [...passkeys.values()].filter((held) => held.userId === userId).map(({ id }) => ({ id })),
    find: async (id) => passkeys.get(id),
    async signIn({ id, counter }, session) {
      const passkey = passkeys.get(id);
      if (!passkey) return false;
      passkey.counter = counter;
      sessions.set(session.tokenHash, session);
      return true;
    },
  };
}
