import { UserError } from "@/utils/errors";

import {
  formatHandle,
  handleFromLink,
  handleHint,
  handleKey,
  parseHandle,
  profileLink,
} from "../handles";

test.each([" @sam_k ", "sam_k", "@ sam_k\u200b", "https://twitter.com/sam_k?s=21", "x.com/sam_k"])(
  "the X handle %j is sam_k",
  (text) => {
    const handle = parseHandle("x", text);
    expect(handle).toEqual({ platform: "x", username: "sam_k" });
    expect(formatHandle(handle)).toBe("@sam_k");
    expect(profileLink(handle)).toBe("https://x.com/sam_k");
  },
);

test.each([
  ["instagram", "ana.ruiz", "https://www.instagram.com/ana.ruiz/"],
  ["snapchat", "ana-r", "https://www.snapchat.com/add/ana-r"],
  ["x", "a", "https://x.com/a"],
  ["tiktok", "ana.r", "https://www.tiktok.com/@ana.r"],
  ["linkedin", "søren-1", "https://www.linkedin.com/in/s%C3%B8ren-1"],
  ["facebook", "ana.ruiz.5", "https://www.facebook.com/ana.ruiz.5"],
] as const)("%s: %s opens %s, which reads back", (platform, username, url) => {
  expect(profileLink(parseHandle(platform, username))).toBe(url);
  expect(handleFromLink(url)).toEqual({ platform, username });
});

test.each([
  ["https://www.instagram.com/ana.ruiz/?hl=en", "instagram", "ana.ruiz"],
  ["HTTP://Mobile.Twitter.com/Sam_K/status/1", "x", "Sam_K"],
  ["https://www.instagram.com/ana.ruiz/profilecard/?igsh=a", "instagram", "ana.ruiz"],
  ["https://instagram.com/stories/ana.ruiz/3141592653589793/", "instagram", "ana.ruiz"],
  ["https://de-de.facebook.com/PraxisWeber/about", "facebook", "PraxisWeber"],
  ["https://x.com/sam_k/following", "x", "sam_k"],
  ["https://www.facebook.com/ana.ruiz/about_contact_and_basic_info", "facebook", "ana.ruiz"],
  ["https://story.snapchat.com/@ana", "snapchat", "ana"],
  ["snapchat.com/@ana", "snapchat", "ana"],
  ["https://de.linkedin.com/in/ana-ruiz/", "linkedin", "ana-ruiz"],
  ["https://m.facebook.com/profile.php?ref=a&id=100012345", "facebook", "100012345"],
  ["https://www.facebook.com/people/Ana-Ruiz/100012345/", "facebook", "100012345"],
] as const)("%s is the %s profile %s", (url, platform, username) => {
  expect(handleFromLink(url)).toEqual({ platform, username });
  expect(parseHandle(platform, url)).toEqual({ platform, username });
});

test.each([
  ["tiktok", "https://vm.tiktok.com/ZMabc/", "vm.tiktok.com/ZMabc"],
  ["snapchat", "https://snapchat.com/t/AbC", "snapchat.com/t/AbC"],
  ["facebook", "https://www.facebook.com/share/1Ab/", "facebook.com/share/1Ab"],
  ["instagram", "https://www.instagram.com/p/Cxyz/", "instagram.com/p/Cxyz"],
  ["facebook", "https://facebook.com/pg/PraxisWeber/about", "facebook.com/pg/PraxisWeber/about"],
  ["facebook", "https://facebook.com/messages/t/ana.ruiz", "facebook.com/messages/t/ana.ruiz"],
  ["facebook", "https://facebook.com/profile/100012345", "facebook.com/profile/100012345"],
  ["facebook", "https://facebook.com/fundraisers/ana", "facebook.com/fundraisers/ana"],
  ["instagram", "https://help.instagram.com/123", "help.instagram.com/123"],
  ["x", "https://x.com/compose/post", "x.com/compose/post"],
] as const)("the %s link %s, with no username, is kept whole", (platform, url, username) => {
  expect(parseHandle(platform, url)).toEqual({ platform: "other", username, url });
  expect(profileLink(handleFromLink(url)!)).toBe(url);
});

test.each([
  [
    "snapchat",
    "Add me on Snapchat! Username: ana.r https://www.snapchat.com/add/ana.r?share_id=x",
    "ana.r",
  ],
  ["instagram", "https://instagram.com/ana.ruiz follow me", "ana.ruiz"],
  ["instagram", "Follow me\n(instagram.com/ana.ruiz).", "ana.ruiz"],
  ["instagram", "instagram.com/ ana.ruiz", "ana.ruiz"],
  ["instagram", "@instagram.com/ana.ruiz", "ana.ruiz"],
  ["instagram", "IG: ana", "ana"],
  ["instagram", "insta:@ana", "ana"],
  ["instagram", "anaruiz.com", "anaruiz.com"],
  ["linkedin", "in/ana-ruiz", "ana-ruiz"],
  ["linkedin", "/in/ana-ruiz/", "ana-ruiz"],
] as const)("%s reads %j as %s", (platform, text, username) => {
  expect(parseHandle(platform, text)).toEqual({ platform, username });
});

test.each([
  "https://example.com/ana",
  "https://netflix.com/ana",
  "https://x.com.example.com/ana",
  "https://x.com@example.com/ana",
  "https://x.com/",
  "ftp://x.com/ana",
  "not a link",
])("%s is no profile", (url) => {
  expect(handleFromLink(url)).toBeUndefined();
});

test.each([
  ["x", " @ ", "Enter a username."],
  ["instagram", "..", "Enter a username."],
  ["x", "sam?k", "X usernames can't contain “?”."],
  ["instagram", "ana@example.com", "Instagram usernames can't contain “@”."],
  ["instagram", "WeChat ID: lina88", "Instagram usernames can't contain “:”."],
  ["instagram", "instagram://user?username=ana", "Instagram usernames can't contain “:”."],
  ["instagram", "ana/ruiz", "Instagram usernames can't contain “/”."],
  ["x", "https://example", "This link is not complete. Copy it again."],
  ["x", "https://instagram.com/ana", "This link leads to Instagram, not X."],
  ["x", "https://example.com/ana", "This link doesn't lead to X. Choose Other to keep it."],
  ["x", "https://x.com", "This link has no username in it."],
  ["x", "a".repeat(201), "Use 200 characters or fewer."],
  ["other", "javascript:alert(1)", "Enter a link that starts with https:// or http://."],
  ["other", "JavaScript:alert(1)", "Enter a link that starts with https:// or http://."],
  [
    "other",
    "javascript:open('https://example.com')",
    "Enter a link that starts with https:// or http://.",
  ],
  ["other", "tel:911", "Enter a link that starts with https:// or http://."],
  ["other", "ftp://example.com/ana", "Enter a link that starts with https:// or http://."],
  ["other", "https://example", "This link is not complete. Copy it again."],
] as const)("%s refuses %j", (platform, text, message) => {
  expect(() => parseHandle(platform, text)).toThrow(new UserError(message));
});

describe("an other handle", () => {
  test.each([
    ["example.social/@ana", "example.social/@ana"],
    ["anaruiz.com", "anaruiz.com"],
    ["anaruiz.art", "anaruiz.art"],
    ["ana.co.uk", "ana.co.uk"],
    ["https://ana.dev my site", "ana.dev"],
    ["See https://example.org/Ana_(climber).", "example.org/Ana_(climber)"],
  ])("%j opens %s", (text, username) => {
    const url = `https://${username}`;
    expect(parseHandle("other", text)).toEqual({ platform: "other", username, url });
  });

  test.each([
    "ana.ruiz",
    "ana.li",
    "WeChat ID: lina88",
    "WeChat:lina88",
    "discord:ana",
    "reddit:u/ana",
    "IG: ana",
    "u/ana",
    "ana@example.social",
  ])("%j is a name, with no link", (username) => {
    expect(parseHandle("other", username)).toEqual({ platform: "other", username });
  });

  test.each([undefined, "javascript:alert(1)", "tel:911"])("never opens %s", (url) => {
    expect(profileLink({ platform: "other", username: "ana", url })).toBeUndefined();
  });
});

test.each([
  ["linkedin", "Ana Ruiz", "Opens linkedin.com/in/AnaRuiz"],
  ["linkedin", "zoë-cruz", "Opens linkedin.com/in/zoë-cruz"],
  ["other", "anaruiz.art", "Opens anaruiz.art"],
  ["other", "anaruiz.pizza", "For a website, start with https://"],
  ["other", "discord:ana", undefined],
  ["x", "", undefined],
  ["x", "sam?k", undefined],
] as const)("under %s, %j has the hint %j", (platform, text, hint) => {
  expect(handleHint(platform, text)).toBe(hint);
});

test("a username from someone's card stays text in the link", () => {
  expect(profileLink({ platform: "x", username: "../a?b#$&" })).toBe(
    "https://x.com/..%2Fa%3Fb%23%24%26",
  );
});

test("handles compare without case, within one platform", () => {
  const key = handleKey({ platform: "x", username: "Sam_K" });
  expect(handleKey({ platform: "x", username: "sam_k" })).toBe(key);
  expect(handleKey({ platform: "tiktok", username: "sam_k" })).not.toBe(key);
});
