import { cardLink, isCardLink, shareLink, tokenInCode, tokenInText } from "../link";

const TOKEN = "Ab3-_Cd4Ef5Gh6Ij7Kl8M-";
const SERVER = "https://evermet.example.com";

test("a code holds the link and nothing else", () => {
  expect(cardLink(TOKEN)).toBe(`evermet://card/${TOKEN}`);
  expect(tokenInCode(cardLink(TOKEN), SERVER)).toBe(TOKEN);
});

test.each([SERVER, "https://example.com/evermet", "http://localhost:3000", "http://[::1]:3000"])(
  "a link shared from %s has its token in the fragment, and reads back",
  (server) => {
    expect(shareLink(TOKEN, server)).toBe(`${server}/c#${TOKEN}`);
    expect(tokenInCode(shareLink(TOKEN, server), server)).toBe(TOKEN);
  },
);

test.each([
  "https://example.com",
  "WIFI:S:x;;",
  `BEGIN:VCARD\nVERSION:3.0\nURL:${cardLink(TOKEN)}\nEND:VCARD`,
  `MECARD:N:Berg,Tom;URL:${shareLink(TOKEN, SERVER)};;`,
  "evermet://card/",
  "evermet://card/short",
  `evermet://card/short ${cardLink(TOKEN)}`,
  `${cardLink(TOKEN)}x`,
  `${shareLink(TOKEN, SERVER)}x`,
  TOKEN,
])("%j is not a card", (content) => {
  expect(tokenInCode(content, SERVER)).toBeUndefined();
});

test.each([
  "https://other.example.com/c",
  "https://evermet.example.com.other.example/c",
  "https://evermet.example.com@other.example/c",
  "https://evermet.example.com:8443/c",
  "https://evermetXexample.com/c",
  "https://not-evermet.example.com/c",
  "https://my.evermet.example.com/c",
  "https://other.example/evermet.example.com/c",
  "https://evermet.example.com/cards",
])("%s is not our page, whatever follows it", (page) => {
  expect(tokenInText(`${page}#${TOKEN}`, SERVER)).toBeUndefined();
  expect(isCardLink(`${page}#${TOKEN}`, SERVER)).toBe(false);
});

test.each([
  ` ${cardLink(TOKEN)}\n`,
  `Evermet://card/${TOKEN}/`,
  `Here is my card: <${cardLink(TOKEN)}>. See you!`,
  `Here is my card (${shareLink(TOKEN, SERVER)}). See you!`,
  `Get it at ${SERVER}/c, then open ${shareLink(TOKEN, SERVER)}`,
  `名刺です${shareLink(TOKEN, SERVER)}よろしく`,
  `Https://Evermet.Example.com/c/#${TOKEN}`,
  `${SERVER}/c?fbclid=IwAR0_x#${TOKEN}`,
  `My card: evermet.example.com/c#${TOKEN}`,
])("a link is found in pasted %j", (text) => {
  expect(tokenInText(text, SERVER)).toBe(TOKEN);
});

test("a link of ours that was cut short is still known as ours", () => {
  expect(isCardLink(`${SERVER}/c#Ab3`, SERVER)).toBe(true);
});
