import { PALETTES } from "@/constants/theme";

import { startMemoryServer } from "./memoryServer";

async function get(path, environment = {}) {
  const server = await startMemoryServer({ environment });
  const request = { method: "GET", headers: {}, signal: new AbortController().signal };
  const reply = await server.transport(path, request);
  await server.close();
  expect(reply.status).toBe(200);
  return { text: await reply.text(), header: reply.headers.get };
}

const linksIn = (text) => [...text.matchAll(/<a [^>]*href="(.*?)"/g)].map(([, link]) => link);

describe.each(["/c", "/privacy"])("GET %s", (path) => {
  test("is a small page for anyone, which may load nothing", async () => {
    const { text, header } = await get(path);
    expect(Buffer.byteLength(text)).toBeLessThan(12_000);
    expect(header("content-type")).toBe("text/html; charset=utf-8");
    expect(header("content-security-policy")).toMatch(/^default-src 'none'; img-src data:; /);
    expect(header("content-security-policy")).not.toMatch(/unsafe|self|http|\*/);
    expect(header("referrer-policy")).toBe("no-referrer");
  });

  test("repeats nothing of its request", async () => {
    expect((await get(`${path}?name=Maya`)).text).toBe((await get(path)).text);
  });
});

test("the pages have the app's colours, in both schemes", async () => {
  const blocks = (await get("/c")).text.match(/:root \{.*?\}/gs);
  const colors = blocks.map((block) =>
    Object.fromEntries(
      [...block.matchAll(/--(\w+): (#\w+)/g)].map(([, role, color]) => [role, color.toUpperCase()]),
    ),
  );
  expect(colors.map(({ primary }) => primary)).not.toContain(undefined);
  expect([PALETTES.light, PALETTES.dark]).toMatchObject(colors);
});

test("the card page links to the stores that the operator has set", async () => {
  expect(linksIn((await get("/c")).text)).toEqual(["./privacy"]);
  const { text } = await get("/c", { PLAY_STORE_URL: 'https://play.example/app?id=1&q="><b>' });
  expect(linksIn(text)).toEqual([
    "https://play.example/app?id=1&#38;q=&#34;&#62;&#60;b&#62;",
    "./privacy",
  ]);
});

test.each([
  [{}, "mailto:hello@evermet.example"],
  [{ CONTACT_EMAIL: "data+app@example.com" }, "mailto:data%2Bapp@example.com"],
])("with settings %j the privacy page gives %s", async (environment, link) => {
  expect(linksIn((await get("/privacy", environment)).text)).toEqual([link]);
});

test.each([
  ["https://evermet.example", "/c"],
  ["https://example.com/evermet/", "/evermet/c"],
])("at %s, iOS hands the app the links to %s that hold a token", async (PUBLIC_URL, path) => {
  const APPLE_APP_IDS = "TEAMID1234.com.example.evermet";
  const { text } = await get("/.well-known/apple-app-site-association", {
    PUBLIC_URL,
    APPLE_APP_IDS,
  });
  expect(JSON.parse(text).applinks.details).toEqual([
    { appIDs: [APPLE_APP_IDS], components: [{ "/": path, "#": "?*" }] },
  ]);
});
