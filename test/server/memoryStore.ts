import type { User } from "@/protocol/auth";
import type { Card, LiveToken } from "@/protocol/card";
import type { Change } from "@/protocol/changes";
import { LIMITS } from "@/protocol/limits";
import { assembleCard } from "@/protocol/sharing";
import { ApiError } from "@/server/errors";
import { recordKey } from "@/server/rules/push";
import type { CodeState } from "@/server/rules/signInCodes";
import type { Challenge, Passkey, PendingSwap, Session, Store } from "@/server/store";

interface MemoryAccount {
  user: User;
  cardToken: LiveToken;
  counter: number;
  livingPeople: number;
  /** By "type/id", in the order of `seq`. */
  records: Map<string, { seq: number; change: Change }>;
  /** Swaps that wait for this user's answer. */
  inbox: PendingSwap[];
}

/** A store that tests can also look into. */
export interface MemoryStore extends Store {
  accountOf(userId: string): MemoryAccount;
  recordsOf(userId: string): Change[];
  cardOf(userId: string): Card;
}

function deleteWhere<V>(map: Map<string, V>, matches: (value: V) => boolean) {
  for (const [key, value] of map) if (matches(value)) map.delete(key);
}

/** No method awaits anything, which is what makes each of them atomic. */
export function createMemoryStore(): MemoryStore {
  const accounts = new Map<string, MemoryAccount>();
  const codes = new Map<string, CodeState>();
  const sessions = new Map<string, Session>();
  const deletionReceipts = new Set<string>();
  const passkeys = new Map<string, Passkey & { userId: string }>();
  const challenges = new Map<string, Challenge>();
  const partiesBySwapId = new Map<string, string[]>();

  function accountOf(userId: string) {
    const account = accounts.get(userId);
    if (!account) throw new ApiError("signed_out");
    return account;
  }
  const recordsOf = (userId: string) =>
    Array.from(accountOf(userId).records.values(), ({ change }) => change);
  const cardOf = (userId: string) => assembleCard(recordsOf(userId));
  const holderOf = (token: string) =>
    [...accounts.values()].find(({ cardToken }) => cardToken.token === token);

  function write(account: MemoryAccount, change: Change) {
    account.records.delete(recordKey(change));
    account.records.set(recordKey(change), { seq: ++account.counter, change });
  }

  return {
    accountOf,
    recordsOf,
    cardOf,
    async ping() {},

    codes: {
      async update(email, step) {
        const { next, outcome } = step(codes.get(email) ?? { mailedAt: [] });
        if (next) codes.set(email, next);
        return outcome;
      },
    },

    accounts: {
      async signIn({ user, cardToken: token, firstRecord }, tokenHash) {
        let account = [...accounts.values()].find((held) => held.user.email === user.email);
        if (!account) {
          const cardToken = { token, createdAt: user.createdAt };
          account = { user, cardToken, counter: 0, livingPeople: 0, records: new Map(), inbox: [] };
          accounts.set(user.id, account);
          write(account, firstRecord);
        }
        sessions.set(tokenHash, { userId: account.user.id, tokenHash });
        return account.user;
      },
      restoreGaps: async () => [],
      findSession: async (tokenHash) => sessions.get(tokenHash),
      user: async (userId) => accountOf(userId).user,
      async endSession({ tokenHash }) {
        sessions.delete(tokenHash);
      },
      async endOtherSessions({ userId, tokenHash }) {
        deleteWhere(sessions, (other) => other.userId === userId && other.tokenHash !== tokenHash);
        deleteWhere(passkeys, (passkey) => passkey.userId === userId);
      },
      hasDeletionReceipt: async (tokenHash) => deletionReceipts.has(tokenHash),
      async remove({ userId, tokenHash }) {
        codes.delete(accountOf(userId).user.email);
        accounts.delete(userId);
        deletionReceipts.add(tokenHash);
        for (const owned of [sessions, passkeys, challenges]) {
          deleteWhere<{ userId: string | null }>(owned, (row) => row.userId === userId);
        }
        deleteWhere(partiesBySwapId, (parties) => parties.includes(userId));
        for (const account of accounts.values()) {
          account.inbox = account.inbox.filter(({ senderId }) => senderId !== userId);
        }
      },
    },

    passkeys: {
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
    },

    records: {
      async push(userId, changes, plan) {
        const account = accountOf(userId);
        const planned = plan({
          counter: account.counter,
          livingPeople: account.livingPeople,
          stamps: changes.flatMap((change) => account.records.get(recordKey(change))?.change ?? []),
          pendingSwapIds: account.inbox.map(({ id }) => id),
        });
        for (const change of planned.writes) write(account, change);
        account.livingPeople = planned.livingPeople;
        const answered = new Set(planned.swapAnswers.map(({ id }) => id));
        account.inbox = account.inbox.filter(({ id }) => !answered.has(id));
        for (const field of planned.switchedOff) {
          for (const swap of [...accounts.values()].flatMap(({ inbox }) => inbox)) {
            if (swap.senderId === userId) delete swap.snapshot[field];
          }
        }
        return planned;
      },
      async pull(userId, since) {
        const { records, counter, cardToken } = accountOf(userId);
        const page: string[] = [];
        let bytes = 0;
        let cursor = counter;
        for (const { seq, change } of records.values()) {
          if (seq <= since) continue;
          const json = JSON.stringify(change);
          bytes += Buffer.byteLength(json);
          if (page.length === LIMITS.pullChanges || bytes > LIMITS.pullBytes) break;
          page.push(json);
          cursor = seq;
        }
        return { changesJson: `[${page.join()}]`, cursor, more: cursor < counter, cardToken };
      },
    },

    cards: {
      async findByToken(token) {
        const owner = holderOf(token)?.user;
        return owner && { ownerId: owner.id, card: cardOf(owner.id) };
      },
      async replaceToken(userId, token, now) {
        const account = accountOf(userId);
        const createdAt = Math.max(now.getTime(), Date.parse(account.cardToken.createdAt) + 1);
        account.cardToken = { token, createdAt: new Date(createdAt).toISOString() };
        return account.cardToken;
      },
    },

    swaps: {
      async send({ id, senderId, recipientToken, createdAt }, snapshotOf) {
        const recipient = holderOf(recipientToken);
        if (!recipient) throw new ApiError("card_not_found");
        if (partiesBySwapId.has(id)) return;
        const snapshot = snapshotOf(cardOf(senderId));
        partiesBySwapId.set(id, [senderId, recipient.user.id]);
        recipient.inbox = recipient.inbox.filter((swap) => swap.senderId !== senderId);
        recipient.inbox.push({ id, senderId, createdAt, snapshot });
      },
      pendingFor: async (userId) => accountOf(userId).inbox,
    },
  };
}
