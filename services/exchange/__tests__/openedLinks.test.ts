import { createFakeLogger, createFakeSignal, createFakeStore } from "@/test/fakes/system";
import { cardLink, shareLink } from "@/utils/card/link";

import { OpenedLinks } from "../openedLinks";

const serverUrl = "https://evermet.example.com";
const [MAYA, BEN] = ["M".repeat(22), "B".repeat(22)];

async function launch(storage, link = null) {
  const opened = createFakeSignal("");
  const log = createFakeLogger();
  const links = { initial: async () => link, subscribe: opened.subscribe };
  const service = new OpenedLinks({ links, log, serverUrl, storage });
  await service.start();
  return { service, log, open: opened.set, state: service.store.getState };
}

test("links outlast restarts until their cards are dealt with", async () => {
  const storage = createFakeStore();
  await launch(storage, shareLink(MAYA, serverUrl));
  const { service, state } = await launch(storage, cardLink(BEN));
  expect(state().tokens).toEqual([MAYA, BEN]);

  await service.forget(MAYA);
  expect((await launch(storage)).state().tokens).toEqual([BEN]);
  await service.forget(BEN);
  expect(await storage.keys()).toEqual([]);
});

test("both kinds of link to one card count once", async () => {
  const { open, state } = await launch(createFakeStore(), shareLink(MAYA, serverUrl));
  open(cardLink(MAYA));
  expect(state().tokens).toEqual([MAYA]);
});

test.each([
  [shareLink(MAYA, "https://other.example.com"), false],
  [`${serverUrl}/c`, false],
  [shareLink("short", serverUrl), true],
])("%s opens no card, and is told of: %s", async (link, hasBrokenLink) => {
  expect((await launch(createFakeStore(), link)).state()).toEqual({ tokens: [], hasBrokenLink });
});

test("a link still opens when storage fails", async () => {
  const fail = () => Promise.reject(new Error("The disk is full."));
  const { log, state } = await launch({ get: fail, set: fail }, cardLink(MAYA));
  expect(state().tokens).toEqual([MAYA]);
  expect(log.entries).toHaveLength(2);
});
