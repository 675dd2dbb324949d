import { twoFriends } from "@/test/support/friends";
import { cardLink } from "@/utils/card/link";

import { CameraReader, IN_VIEW_MS } from "../cameraReader";

const CONTACT = "MECARD:N:Berg,Tom;TEL:+14155550150;;";
const [SITE, SHOP] = ["https://acme.example.com", "https://shop.example.com"];
const WIFI = "WIFI:S:x;;";

let server, maya, ben, reader, elapsed;
beforeAll(async () => ({ server, maya, ben } = await twoFriends()));
afterAll(() => server.close());
beforeEach(() => {
  elapsed = 0;
  reader = new CameraReader(ben.account.exchange, { elapsed: () => elapsed });
});

/** Holds these codes in view for a while, and gives those that were offered or opened, in order. */
function film(...texts) {
  const taken = [];
  for (const until = elapsed + 2 * IN_VIEW_MS; elapsed < until; elapsed += 200) {
    for (const text of texts) {
      const sighting = reader.read(text);
      if (sighting?.kind !== "new") continue;
      taken.push(text);
      if (sighting.code.token) reader.markHandled(sighting.code);
      else reader.markOffered(sighting.code);
    }
  }
  return taken;
}

test.each([
  [[SITE, SHOP], [SITE]],
  [[CONTACT, SITE], [CONTACT]],
  [
    [SITE, CONTACT],
    [SITE, CONTACT],
  ],
  [[WIFI, SITE], [SITE]],
])("with %j in one frame, the offer settles on the code that holds most", (texts, offered) => {
  expect(film(...texts)).toEqual(offered);
});

test("an Evermet code opens though another is on offer beside it", () => {
  film(CONTACT);
  expect(reader.read(cardLink(maya.token))).toMatchObject({
    kind: "new",
    code: { token: maya.token },
  });
});

test("closing an offer brings up the other code in the frame, and not itself again", () => {
  film(CONTACT, SITE);
  reader.markHandled({ text: CONTACT });
  expect(film(CONTACT, SITE)).toEqual([SITE]);
});

test("an offer whose code has left outlasts codes that give nothing, until the next person's", () => {
  film(CONTACT);
  film();
  expect([WIFI, cardLink(ben.token)].map((text) => reader.read(text))).toEqual([
    undefined,
    undefined,
  ]);
  expect(film(SITE)).toEqual([SITE]);
});

test("a code that stays in view opens once", () => {
  const link = cardLink(maya.token);
  expect(film(link)).toEqual([link]);
  expect(reader.read(link).kind).toBe("repeat");
  reader.forgetHandled();
  expect(film(link)).toEqual([link]);
});
