import { randomUUID } from "node:crypto";

import { startLocalServer } from "@/dev/launcher/localServer";
import { startMailCatcher } from "@/dev/launcher/mailCatcher";
import { LOOPBACK } from "@/dev/launcher/ports";
import { ApiAccount } from "@/dev/samples/apiAccount";
import type { CardValues, ShareField } from "@/protocol/card";
import type { Person } from "@/protocol/person";
import { createThrowawayDatabase } from "@/test/support/postgres";

import { serveWebApp } from "./webApp";

interface AccountOptions {
  card?: CardValues;
  /** The card's fields that are switched on. */
  shared?: ShareField[];
  people?: Partial<Person>[];
}

export type Stack = Awaited<ReturnType<typeof startStack>>;

export function newEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** The exported app, the real server on a database of its own, and SMTP, all on free ports. */
export async function startStack(webFolder: string) {
  const database = await createThrowawayDatabase();
  const mail = await startMailCatcher();
  const web = await serveWebApp(webFolder, (): string => server.url);
  const server = await startLocalServer(
    mail,
    { DATABASE_URL: database.url, HOST: LOOPBACK, PORT: "0" },
    { allowedOrigins: [web.url] },
  );
  return {
    webUrl: web.url,
    serverUrl: server.url,
    databaseUrl: database.url,
    mail,
    async newAccount({ card = {}, shared, people = [] }: AccountOptions = {}) {
      const account = await ApiAccount.signIn(server.url, mail, newEmail());
      await account.fillCard(card, shared);
      await account.addPeople(people);
      return account;
    },
    async stop() {
      await server.close();
      await Promise.all([web.stop(), mail.stop(), database.drop()]);
    },
  };
}
