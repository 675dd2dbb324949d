import type { CardValues } from "@/protocol/card";
import { startPostgresServer } from "@/test/server/servers";
import { sendSwaps } from "@/test/support/swapSenders";

import type { Stack } from "./stack";

/** Fills an inbox through a second server on the stack's database, which spares each sender SMTP. */
export async function sendFromAudience(stack: Stack, token: string, cards: CardValues[]) {
  const server = await startPostgresServer({}, { url: stack.databaseUrl, drop: async () => {} });
  await sendSwaps(server, token, cards).finally(server.close);
}
