import { parse } from "csv-parse/sync";
import ICAL from "ical.js";
import { randomUUID } from "node:crypto";

import { createFakeClock } from "@/test/fakes/system";
import { startMemoryServer } from "@/test/server/memoryServer";
import { TestPhone } from "@/test/support/phone";
import { localMs } from "@/test/support/timeZone";
import { blankPerson } from "@/utils/people/fields";

import { exportBook } from "../exportBook";

test("a large book is exported whole and in order, offline and before it has loaded", async () => {
  const server = await startMemoryServer();
  const clock = createFakeClock(localMs("2027-01-07T23:30"));
  const phone = await new TestPhone(server, { clock }).signIn("maya@example.com");
  const names = Array.from({ length: 1001 }, (_, index) => `Guest ${1000 + index}`);
  phone.setOnline(false);
  await phone.account.book.write(() =>
    names
      .toReversed()
      .map((firstName) => ({ id: randomUUID(), fields: { ...blankPerson("manual"), firstName } })),
  );
  await phone.restart();

  const { book } = phone.account;
  expect(book.store.getState().loaded).toBe(false);
  await exportBook(book, phone.device, "csv");
  await exportBook(book, phone.device, "vcard");
  await server.close();

  const [csv, vcard] = phone.device.shareSheet.files;
  expect(csv).toMatchObject({ name: "evermet-2027-01-07.csv", mimeType: "text/csv" });
  expect(parse(csv!.text, { bom: true }).map(([first]) => first)).toEqual(["firstName", ...names]);
  expect(vcard).toMatchObject({ name: "evermet-2027-01-07.vcf", mimeType: "text/x-vcard" });
  const cards: unknown[][] = ICAL.parse(vcard!.text);
  expect(cards.map((card) => new ICAL.Component(card).getFirstPropertyValue("fn"))).toEqual(names);
});
