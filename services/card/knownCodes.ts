import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import {
  codeRequestSchema,
  codeSchema,
  MAIN_CODE_ID,
  type Code,
  type CodeRequest,
} from "@/protocol/codes";
import type { Database } from "@/types/storage";
import { newestOf, repairOf, type CodesById } from "@/utils/card/codeVersions";
import { isSame } from "@/utils/same";

import { inTransaction, readMeta, writeMeta } from "../storage/bookFile";
import { readRecords } from "../storage/readRecords";
import type { Records } from "../storage/records";

/** What the server has answered, which may be ahead of the pulled records. A start-over drops both. */
const REPLIES_KEY = "codeReplies";
const MEMORY_KEY = "codeMemory";

const codesByIdSchema = z.record(z.string(), codeSchema.nullable());
const codeTaskSchema = z.object({ codeId: z.string(), request: codeRequestSchema });

const memorySchema = z.object({
  chosenId: z.string().default(MAIN_CODE_ID),
  /** Sent again until the server answers, since each may yet arrive. */
  unanswered: z.array(codeTaskSchema).default([]),
  /** Tokens that began on this phone, which has not shown them. */
  unshownTokens: z.array(z.string()).default([]),
  /** The newest version of each code ever heard of. It tells what a backup has brought back. */
  latest: codesByIdSchema.default({}),
});

type Memory = z.infer<typeof memorySchema>;

/** A request, and the code that it is for. */
export type CodeTask = z.infer<typeof codeTaskSchema>;

export interface OwnCode extends Code {
  id: string;
  /** The token may be dead, or should be, so it must not be shown. */
  inDoubt: boolean;
  /** False only while this phone is sure that the token has never been shown or shared. */
  mayBeInOtherHands: boolean;
}

export interface CodesState {
  /** Main first. Empty until this phone has fetched the card. */
  codes: OwnCode[];
  chosenId: string;
  /** What the server has still to be asked. */
  tasks: CodeTask[];
}

const MAY_KILL_TOKEN: CodeRequest["action"][] = ["regenerate", "setEnd", "remove"];

function stateOf(
  current: CodesById,
  { chosenId, unanswered, unshownTokens, latest }: Memory,
): CodesState {
  // Main is pulled together with the switches. Without them, what a code gives isn't known.
  if (!current[MAIN_CODE_ID]) return { codes: [], chosenId: MAIN_CODE_ID, tasks: [] };
  const tasks = [...unanswered];
  const codes = Object.entries(current).flatMap(([id, code]): OwnCode[] => {
    if (!code) return [];
    const repair = repairOf(code, latest[id]);
    if (repair) tasks.push({ codeId: id, request: repair });
    const inDoubt = tasks.some(
      ({ codeId, request }) => codeId === id && MAY_KILL_TOKEN.includes(request.action),
    );
    return [
      {
        ...code,
        id,
        inDoubt,
        mayBeInOtherHands: code.shown || !unshownTokens.includes(code.token),
      },
    ];
  });
  const placeOf = ({ id, createdAt }: OwnCode): number =>
    id === MAIN_CODE_ID ? 0 : Date.parse(createdAt);
  codes.sort((left, right) => placeOf(left) - placeOf(right));
  return { codes, chosenId: current[chosenId] ? chosenId : MAIN_CODE_ID, tasks };
}

type MemoryChange = (memory: Memory) => Partial<Memory>;

/** What this phone's file holds of the user's codes. */
export class KnownCodes {
  readonly store: StoreApi<CodesState> = createStore(() => stateOf({}, memorySchema.parse({})));

  private constructor(private readonly records: Records) {}

  static async open(records: Records): Promise<KnownCodes> {
    const known = new KnownCodes(records);
    await records.file.use((sql) => known.refresh(sql));
    records.observe(async (event, sql) => {
      if (event.cause === "startedOver" || event.records.some(({ type }) => type === "code"))
        await known.refresh(sql);
    });
    return known;
  }

  remember(change: MemoryChange): Promise<void> {
    return this.records.file.use((sql) => this.refresh(sql, change));
  }

  /** Takes in a code as the server gave it, and settles the task that it answers. */
  takeReply(codeId: string, code: Code | null, answered?: CodeTask): Promise<void> {
    const settle: MemoryChange = ({ unanswered, latest }) => {
      const rest = unanswered.filter((task) => !isSame(task, answered));
      const isRepair =
        rest.length === unanswered.length &&
        this.store.getState().tasks.some((task) => isSame(task, answered));
      return { unanswered: rest, latest: isRepair ? { ...latest, [codeId]: code } : latest };
    };
    return this.records.file.use(async (sql) => {
      // A start-over has come between the request and its reply.
      if (this.store.getState().codes.length === 0) return;
      await this.refresh(sql, settle, { [codeId]: code });
    });
  }

  private async refresh(
    sql: Database,
    change?: MemoryChange,
    reply: CodesById = {},
  ): Promise<void> {
    const rows = await readRecords(sql, ["code"]);
    const pulled = codesByIdSchema.parse(
      Object.fromEntries(rows.map(({ id, payload }) => [id, payload])),
    );
    const savedReplies = codesByIdSchema.parse(
      JSON.parse((await readMeta(sql, REPLIES_KEY)) ?? "{}"),
    );
    const saved = memorySchema.parse(JSON.parse((await readMeta(sql, MEMORY_KEY)) ?? "{}"));

    const replies = newestOf(savedReplies, reply);
    const current = newestOf(pulled, replies);
    const memory = { ...saved, ...change?.(saved) };
    memory.latest = newestOf(memory.latest, current);
    if (!isSame([memory, replies], [saved, savedReplies])) {
      await inTransaction(sql, async () => {
        await writeMeta(sql, REPLIES_KEY, JSON.stringify(replies));
        await writeMeta(sql, MEMORY_KEY, JSON.stringify(memory));
      });
    }
    const state = stateOf(current, memory);
    if (!isSame(state, this.store.getState())) this.store.setState(state);
  }
}
