import { z } from "zod";

import type { KeyValueStore } from "@/types/storage";
import type { Logger } from "@/types/system";
import { logError } from "@/utils/logError";

import { outgoingSwapSchema, pendingScanSchema, upsert, type Failure } from "./exchangeState";
import type { ExchangeTable } from "./exchangeTable";

const KEY = "exchange";

/** 1.0.0 kept only a failure's words. */
const FAILURE_KINDS = new Map<string, Failure["kind"]>([
  ["This code is no longer valid.", "revoked"],
  ["This is your own code.", "ownCode"],
]);

const failure = z
  .string()
  .transform((message): Failure => ({ kind: FAILURE_KINDS.get(message) ?? "other", message }))
  .optional();

const scanSchema = pendingScanSchema
  .omit({ savedAt: true })
  .extend({ failure })
  .transform((scan) => ({ ...scan, savedAt: Date.parse(scan.scannedAt) }));

const queuesSchema = z.object({
  scans: z.array(scanSchema),
  cardsBack: z.array(outgoingSwapSchema.extend({ failure })),
});

/** A damaged value stays where it is, and must not keep the book from opening. */
function readQueues(saved: string, log: Logger): z.infer<typeof queuesSchema> | undefined {
  try {
    return queuesSchema.parse(JSON.parse(saved));
  } catch (error) {
    logError(log, "read 1.0.0's waiting scans", error);
    return undefined;
  }
}

/**
 * Moves the queues that 1.0.0 kept in key-value storage into the table. Nothing else uses the table
 * until the key is gone, so a move that a kill cuts short is simply made again.
 */
export async function migrateQueues(
  storage: KeyValueStore,
  table: ExchangeTable,
  log: Logger,
): Promise<void> {
  const saved = await storage.get(KEY);
  const old = saved !== null && readQueues(saved, log);
  if (!old) return;
  await table.update(({ scans, swaps }) => ({
    scans: old.scans.reduce(upsert, scans),
    swaps: old.cardsBack.reduce(upsert, swaps),
  }));
  await storage.remove(KEY);
}
