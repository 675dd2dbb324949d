import { signIn } from "../caller";
import { onBothStores } from "../servers";

onBothStores((server) => {
  async function twoPhones() {
    const phone = await signIn(server);
    return { phone, tablet: await signIn(server, phone.user.email) };
  }

  test("every session of the account learns of it, and nobody else's", async () => {
    const [ana, ben] = [await twoPhones(), await twoPhones()];
    await ben.phone.call("POST /auth/sign-out", { others: true });
    expect(await ana.phone.outcome("DELETE /account")).toBe(204);
    expect(await ana.phone.outcome("GET /account")).toBe("account_deleted");
    expect(await ana.tablet.outcome("GET /sync/pull")).toBe("account_deleted");
    expect((await ben.phone.call("GET /account")).body).toEqual(ben.phone.user);
    expect(await ben.tablet.outcome("GET /account")).toBe("signed_out");
  });

  test("a session that was signed out from another phone learns of it too", async () => {
    const { phone, tablet } = await twoPhones();
    await phone.call("POST /auth/sign-out", { others: true });
    await phone.call("DELETE /account");
    expect(await tablet.outcome("GET /account")).toBe("account_deleted");
  });

  test("a session that has ended deletes nothing, and is not told that it did", async () => {
    const { phone, tablet } = await twoPhones();
    await phone.call("POST /auth/sign-out", { others: true });
    expect(await tablet.outcome("DELETE /account")).toBe("signed_out");
    expect(await phone.outcome("GET /account")).toBe(200);
  });

  test("asking again says that it is done, and spares the address's new account", async () => {
    const { phone, tablet } = await twoPhones();
    await phone.call("DELETE /account");
    const fresh = await signIn(server, phone.user.email);
    expect(await phone.outcome("DELETE /account")).toBe("account_deleted");
    expect(await tablet.outcome("DELETE /account")).toBe("account_deleted");
    expect(await fresh.outcome("GET /account")).toBe(200);
  });
});
