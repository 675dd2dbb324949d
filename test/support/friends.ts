import { startMemoryServer, type MemoryServerOptions } from "@/test/server/memoryServer";

import { TestPhone, type Interceptor } from "./phone";

export const MAYAS_PHONE = "+14155550132";

/** Two signed-in people. Maya shares her phone, email and city; Ben shares his phone. */
export async function twoFriends(options?: MemoryServerOptions) {
  const server = await startMemoryServer(options);
  const phoneOf = (name: string) => new TestPhone(server).signIn(`${name}@example.com`);
  const maya = await phoneOf("maya");
  await maya.account.card.setValue("displayName", "Maya Okafor");
  await maya.account.card.setValue("phone", MAYAS_PHONE);
  await maya.account.card.setValue("city", "Leeds");
  for (const field of ["phone", "email", "city"] as const) {
    await maya.account.card.setShared(field, true);
  }
  await maya.sync();

  const ben = await phoneOf("ben");
  await ben.account.card.setValue("displayName", "Ben Adeyemi");
  await ben.account.card.setValue("phone", "+12125550117");
  await ben.account.card.setShared("phone", true);
  await ben.sync();
  return { server, maya, ben, phoneOf };
}

/** Delivers requests whose path matches, and loses their replies. */
export function loseReplies(path: RegExp): Interceptor {
  return async (requested, forward) => {
    const reply = await forward();
    if (path.test(requested)) throw new Error("The reply was lost.");
    return reply;
  };
}
