import { cardLink, tokenInCode, tokenInText } from "../link";

const TOKEN = "Ab3-_Cd4Ef5Gh6Ij7Kl8M-";

test("a code holds the link and nothing else", () => {
  expect(cardLink(TOKEN)).toBe(`evermet://card/${TOKEN}`);
  expect(tokenInCode(cardLink(TOKEN))).toBe(TOKEN);
});

test.each([
  "https://example.com",
  "WIFI:S:x;;",
  `BEGIN:VCARD\nVERSION:3.0\nURL:${cardLink(TOKEN)}\nEND:VCARD`,
  "evermet://card/",
  "evermet://card/short",
  `evermet://card/short ${cardLink(TOKEN)}`,
  `${cardLink(TOKEN)}x`,
  TOKEN,
])("%j is not a card", (content) => {
  expect(tokenInCode(content)).toBeUndefined();
});

test.each([
  ` ${cardLink(TOKEN)}\n`,
  `Evermet://card/${TOKEN}/`,
  `Here is my card: <${cardLink(TOKEN)}>. See you!`,
])("a link is found in pasted %j", (text) => {
  expect(tokenInText(text)).toBe(TOKEN);
});
