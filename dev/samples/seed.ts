import { Client } from "pg";

import type { MailCatcher } from "../launcher/mailCatcher";
import { SAMPLE_ACCOUNTS } from "./accounts";
import { ApiAccount } from "./apiAccount";

/** Asks the database, since signing in to look would use up one of the day's codes at each start. */
async function addressesWithBooks(databaseUrl: string): Promise<string[]> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    // A deleted person leaves a record, so a book that was emptied by hand stays empty.
    const { rows } = await client.query<{ email: string }>(
      `SELECT email FROM users
       WHERE EXISTS (SELECT FROM records WHERE owner_id = users.id AND type = 'person')`,
    );
    return rows.map(({ email }) => email);
  } finally {
    await client.end();
  }
}

/** Makes the sample accounts that are missing, and leaves the others as they are. */
export async function seedSamples(
  databaseUrl: string,
  serverUrl: string,
  mail: MailCatcher,
): Promise<void> {
  const present = await addressesWithBooks(databaseUrl);
  for (const { email, card, shared, people } of SAMPLE_ACCOUNTS) {
    if (present.includes(email)) continue;
    const account = await ApiAccount.signIn(serverUrl, mail, email);
    await account.fillCard(card, shared);
    await account.addPeople(people);
  }
}
