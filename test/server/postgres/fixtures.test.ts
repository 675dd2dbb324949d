import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { openDatabase } from "@/server/postgres/database";
import type { ServerContents } from "@/test/fixtures/makeServerFixture";
import { createThrowawayDatabase } from "@/test/support/postgres";

import { Authenticator } from "../authenticator";
import { Member } from "../caller";
import { serverForSuite, startPostgresServer } from "../servers";

const FIXTURES = join(__dirname, "../../fixtures");
const folders = readdirSync(FIXTURES).filter((name) => name.startsWith("server-"));

/** The one token of 1.0.0 has become a record: a Main code that counts as shown. */
function withMainCode(page) {
  if (page.changes.some(({ type }) => type === "code")) return page;
  const payload = expect.objectContaining({
    name: "Main",
    token: page.cardToken.token,
    endsAt: null,
  });
  const main = expect.objectContaining({ type: "code", id: "main", payload });
  return { ...page, changes: [...page.changes, main], cursor: page.cursor + 1 };
}

describe.each(folders)("the database of %s", (folder) => {
  const read = (name: string) => readFileSync(join(FIXTURES, folder, name), "utf8");
  const contents: ServerContents = JSON.parse(read("contents.json"));
  const server = serverForSuite(async () => {
    const throwaway = await createThrowawayDatabase();
    const database = openDatabase(throwaway.url);
    await database.query(read("dump.sql")).finally(database.close);
    return startPostgresServer({ now: () => contents.now }, throwaway);
  });
  const members = () =>
    contents.accounts.map(({ signedIn }) => new Member(server.transport, signedIn)) as [
      Member,
      Member,
    ];

  test("gives each session its whole book, card and inbox", async () => {
    const views = await Promise.all(members().map((member) => member.view()));
    expect(views).toEqual(
      contents.accounts.map(({ view }) => ({ ...view, page: withMainCode(view.page) })),
    );
  });

  test("still takes the mailed code and the passkey", async () => {
    const { user, restoreGaps } = members()[0].signedIn;
    const credential = new Authenticator(user.id).get(contents);
    const replies = [
      await server.visitor.call("POST /auth/otp/verify", {
        email: user.email,
        code: contents.code,
      }),
      await server.visitor.call("POST /auth/passkey/login", { credential }),
    ];
    for (const { body } of replies) expect(body).toMatchObject({ user, restoreGaps });
  });

  test("revives neither the revoked token nor the answered swap", async () => {
    const [ana, ben] = members();
    expect(await ben.outcome(`GET /cards/${contents.revokedToken}`)).toBe("card_not_found");
    expect(await ana.sendCardTo(ben, contents.answeredSwapId)).toBe(204);
    expect(await ben.swaps()).toEqual([]);
  });
});
