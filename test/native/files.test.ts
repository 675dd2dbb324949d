import { BEN } from "@/test/faults/helpers";
import { cardLink } from "@/utils/card/link";

import { newPhone, OS, signedInPhone } from "./phone";
import { CAPTURED_PNG } from "./runtime";

const filesBesideTheBook = ({ disk }) => disk.files().filter((name) => !name.includes("SQLite"));

test("shared files can be read after the sheet has closed, and a launch clears all copies", async () => {
  const { phone, system } = await signedInPhone();
  const { shared } = system.sheets;
  await phone.openFromMenu("Export");
  await phone.tap("Export 1 person");
  await phone.until(() => expect(shared).toHaveLength(1));
  await phone.tap("Back");
  await phone.tap(/^My card/, /button|tab/);
  await phone.tap("Share");
  await phone.tap(/As a picture/);
  await phone.until(() => expect(shared).toHaveLength(2));

  // iOS goes by the extension, and Android by the type.
  expect(shared).toMatchObject([
    { name: expect.stringMatching(/\.csv$/), mimeType: "text/csv" },
    { name: expect.stringMatching(/\.png$/), mimeType: "image/png" },
  ]);
  expect(shared[0].read().toString()).toContain("Ana,Ruiz");
  expect(shared[1].read()).toEqual(CAPTURED_PNG);

  await phone.kill();
  system.disk.write(`${system.disk.cache}/font.ttf`, "Not the app's to remove");
  // A pick that the app didn't live to see.
  system.sheets.document = { name: "people.csv", content: "Name\nCleo Park" };
  await system.modules.ExpoDocumentPicker.getDocumentAsync();
  await phone.launch();
  await phone.sees("Ana Ruiz");
  expect(filesBesideTheBook(system)).toEqual([expect.stringMatching(/font\.ttf$/)]);
});

test("picked files are imported in each encoding, and no copy of them is left", async () => {
  const { phone, system } = await signedInPhone();
  const vcard = (line) => `BEGIN:VCARD\r\nVERSION:2.1\r\n${line}\r\nEND:VCARD\r\n`;
  const documents = {
    "Zoë 李娜": { name: "my people.vcf", content: vcard("FN:Zoë 李娜") },
    "Łucja Żak": { name: "excel.csv", content: Buffer.from("\ufeffName\nŁucja Żak", "utf16le") },
    "René Faure": {
      name: "old phone.vcf",
      content: vcard("FN;CHARSET=windows-1252;ENCODING=QUOTED-PRINTABLE:Ren=E9 Faure"),
    },
  };
  for (const [person, document] of Object.entries(documents)) {
    system.sheets.document = document;
    await phone.openFromMenu("Import");
    await phone.tap(/From a file/);
    if (document.name.endsWith(".csv")) {
      await phone.sees("Check the columns");
      await phone.tap("Continue");
    }
    await phone.tap(new RegExp(person), "checkbox");
    expect(filesBesideTheBook(system)).toEqual([]);
    await phone.tap("Import 1");
    await phone.tap("Done");
    await phone.sees(person);
  }
});

test("closing the photo picker is no error, and a photo that is read leaves no copy", async () => {
  const { phone, system, maya } = await signedInPhone();
  await phone.tap(/^Scan/, /button|tab/);
  await phone.tap("From a photo");
  expect(phone.shows(/No code was found|went wrong/)).toBe(false);

  system.camera.photo = cardLink(maya.token);
  await phone.tap("From a photo");
  await phone.sees("Maya Okafor");
  expect(filesBesideTheBook(system)).toEqual([]);
});

if (OS === "android") {
  test("without Google Play, From a photo says so before a photo is chosen", async () => {
    const { phone, system } = await newPhone();
    system.camera.hasPlayStore = false;
    await phone.launch();
    await phone.signIn(BEN);
    await phone.tap(/^Scan/, /button|tab/);
    await phone.tap("From a photo");
    await phone.sees(/Google Play.+Use the camera/);
  });
}
