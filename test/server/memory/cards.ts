import { liveTokenOf, MAIN_CODE_ID, switchId, type Code } from "@/protocol/codes";
import { recordKey } from "@/protocol/recordTypes";
import { assembleCard } from "@/protocol/sharing";
import { codeRecord, planCodeChange } from "@/server/rules/codes";
import type { NewAccount } from "@/server/rules/newAccount";
import type { Store } from "@/server/store";

import { settleSwaps } from "./swaps";
import type { Tables } from "./tables";

export function createAccount(tables: Tables, { user, mainCode, firstRecord }: NewAccount) {
  const codes = new Map<string, Code | null>([[MAIN_CODE_ID, mainCode]]);
  tables.accounts.set(user.id, {
    user,
    codes,
    counter: 0,
    livingPeople: 0,
    bookBytes: 0,
    epoch: 0,
    records: new Map(),
    inbox: [],
  });
  const account = tables.accountOf(user.id);
  for (const record of [firstRecord, codeRecord(MAIN_CODE_ID, mainCode)])
    tables.write(account, record);
  return account;
}

export function mainTokenOf(tables: Pick<Tables, "accountOf">, userId: string) {
  return liveTokenOf(tables.accountOf(userId).codes.get(MAIN_CODE_ID)!);
}

export function readCardOfCode(tables: Tables, ownerId: string, codeId: string) {
  return tables.accountOf(ownerId).codes.get(codeId)
    ? assembleCard(tables.recordsOf(ownerId), codeId)
    : undefined;
}

export function cardStore(tables: Tables): Store["cards"] {
  return {
    async findByToken(token) {
      const holder = tables.holderOf(token);
      if (!holder) return undefined;
      const [codeId, code] = [...holder.codes].find(([, held]) => held?.token === token)!;
      const ownerId = holder.user.id;
      const endsAt = code!.endsAt ? new Date(code!.endsAt) : null;
      return { ownerId, codeId, endsAt, card: readCardOfCode(tables, ownerId, codeId)! };
    },
    async changeCode(userId, id, rule) {
      const account = tables.accountOf(userId);
      const count = [...account.codes.values()].filter(Boolean).length;
      const { code, record, switchedOff } = planCodeChange(
        { id, code: account.codes.get(id), count, countEver: account.codes.size },
        rule,
      );
      if (!record) return code;
      account.codes.set(id, code);
      for (const { field } of switchedOff)
        account.records.delete(recordKey({ type: "share", id: switchId(id, field) }));
      tables.writeAsServer(account, record);
      settleSwaps(tables, userId, { swapAnswers: [], switchedOff });
      return code;
    },
  };
}
