import { z } from "zod";

import { signInEmailSchema } from "@/protocol/auth";

import { runCommand } from "./command";
import { removeAccountByEmail } from "./postgres/accounts";
import { openDatabase } from "./postgres/database";
import { receiptExpiry } from "./rules/deletion";
import { readDatabaseUrl } from "./settings";

runCommand(async () => {
  const [email] = z.tuple([signInEmailSchema]).safeParse(process.argv.slice(2)).data ?? [];
  if (!email) throw new Error("Give one email address: npm run server:delete -- name@example.com");
  const database = openDatabase(readDatabaseUrl(process.env));
  const wasFound = await removeAccountByEmail(database, email, receiptExpiry(Date.now())).finally(
    database.close,
  );
  if (!wasFound) throw new Error(`No account has the address ${email}. Nothing was deleted.`);
  console.log(
    `Deleted the account of ${email}. Its signed-in phones erase their copies when they next go online.`,
  );
});
