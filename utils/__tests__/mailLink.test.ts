import { mailLink } from "../mailLink";

test("an address stays one recipient in a mail link", () => {
  expect(mailLink("ana@example.com")).toBe("mailto:ana@example.com");
  expect(mailLink("a?cc=b&c+d@example.com")).toBe("mailto:a%3Fcc%3Db%26c%2Bd@example.com");
});
