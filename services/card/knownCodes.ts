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
}

export interface CodesState {
  /** Main first. Empty until this phone has fetched the card. */
  codes: OwnCode[];
  chosenId: string;
  /** What the server has still to be asked. */
  tasks: CodeTask[];
}

const MAY_KILL_TOKEN: CodeRequest["action"][] = ["regenerate", "setEnd", "remove"];

function stateOf(current: CodesById, { chosenId, unanswered, latest }: Memory): CodesState {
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
    return [{ ...code, id, inDoubt }];
  });
  const placeOf = ({ id, createdAt }: OwnCode): number =>
    id === MAIN_CODE_ID ? 0 : Date.parse(createdAt);
  codes.sort((left, right) => placeOf(left) - placeOf(right));
  return { codes, chosenId: current[chosenId] ? chosenId : MAIN_CODE_ID, tasks };
}

async function readSaved<T>(sql: Database, key: string, schema: z.ZodType<T>): Promise<T> {
  return schema.parse(JSON.parse((await readMeta(sql, key)) ?? "{}"));
}

async function readPulled(sql: Database): Promise<CodesById> {
  const rows = await readRecords(sql, ["code"]);
  return codesByIdSchema.parse(Object.fromEntries(rows.map(({ id, payload }) => [id, payload])));
}

/** For a book that is not open. */
export async function countUnansweredCodeTasks(sql: Database): Promise<number> {
  return (await readSaved(sql, MEMORY_KEY, memorySchema)).unanswered.length;
}

/** What this phone knows of the user's codes. */
export class KnownCodes {
  readonly store: StoreApi<CodesState>;

  private constructor(
    private readonly records: Records,
    private pulled: CodesById,
    private replies: CodesById,
    private memory: Memory,
  ) {
    this.store = createStore(() => stateOf({}, memory));
    this.publish();
  }

  static async open(records: Records): Promise<KnownCodes> {
    const known = await records.file.use(
      async (sql) =>
        new KnownCodes(
          records,
          await readPulled(sql),
          await readSaved(sql, REPLIES_KEY, codesByIdSchema),
          await readSaved(sql, MEMORY_KEY, memorySchema),
        ),
    );
    records.observe(async (event, sql) => {
      if (event.cause === "startedOver") known.replies = {};
      else if (!event.records.some(({ type }) => type === "code")) return;
      known.pulled = await readPulled(sql);
      await known.publishThenSave(sql);
    });
    return known;
  }

  /** A change of the user's, which counts only once it is saved. */
  remember(change: (memory: Memory) => Partial<Memory>): Promise<void> {
    return this.records.file.use(async (sql) => {
      const memory = { ...this.memory, ...change(this.memory) };
      if (isSame(memory, this.memory)) return;
      await this.save(sql, memory);
      this.memory = memory;
      this.publish();
    });
  }

  /** Takes in a code as the server gave it, and settles the task that it answers. */
  takeReply(codeId: string, code: Code | null, answered?: CodeTask): Promise<void> {
    const isAnswered = (task: CodeTask): boolean => isSame(task, answered);
    return this.records.file.use(async (sql) => {
      const { codes, tasks } = this.store.getState();
      // A start-over has come between the request and its reply.
      if (codes.length === 0) return;
      const { unanswered, latest } = this.memory;
      const isRepair = tasks.some(isAnswered) && !unanswered.some(isAnswered);
      this.replies = newestOf(this.replies, { [codeId]: code });
      this.memory = {
        ...this.memory,
        unanswered: unanswered.filter((task) => !isAnswered(task)),
        // A restored server's clock may be behind, and its answer must end the repair all the same.
        latest: isRepair ? { ...latest, [codeId]: code } : latest,
      };
      await this.publishThenSave(sql);
    });
  }

  /** In this order, so that a full disk can't keep a dead token on screen. */
  private publishThenSave(sql: Database): Promise<void> {
    this.publish();
    return this.save(sql, this.memory);
  }

  private publish(): void {
    const current = newestOf(this.pulled, this.replies);
    this.memory = { ...this.memory, latest: newestOf(this.memory.latest, current) };
    const state = stateOf(current, this.memory);
    if (!isSame(state, this.store.getState())) this.store.setState(state);
  }

  private save(sql: Database, memory: Memory): Promise<void> {
    return inTransaction(sql, async () => {
      await writeMeta(sql, REPLIES_KEY, JSON.stringify(this.replies));
      await writeMeta(sql, MEMORY_KEY, JSON.stringify(memory));
    });
  }
}
