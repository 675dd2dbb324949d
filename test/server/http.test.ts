import { Caller, newAddress, signIn } from "./caller";
import { times } from "./changes";
import { startMemoryServer } from "./memoryServer";
import { serverForSuite } from "./servers";

const from = (address: string) => ({ "x-forwarded-for": address });

async function allowedOf(count: number, request: (index: number) => Promise<unknown>) {
  const outcomes = await Promise.all(times(count, request));
  return outcomes.filter((outcome) => outcome !== "rate_limited").length;
}

describe("the rate limit", () => {
  const limit = { RATE_LIMIT_PER_MINUTE: "10" };
  const proxied = serverForSuite(startMemoryServer, { environment: limit });
  const direct = serverForSuite(startMemoryServer, {
    environment: { ...limit, TRUST_PROXY: "10.0.0.0/8" },
  });

  test("counts a user's phones together, and other users apart", async () => {
    const [ana, ben] = [await signIn(proxied), await signIn(proxied)];
    const tablet = await signIn(proxied, ana.user.email);
    expect(await allowedOf(12, () => ana.outcome("GET /swaps"))).toBe(10);
    const refused = await tablet.call("GET /sync/pull");
    expect(refused.outcome).toBe("rate_limited");
    expect(refused.headers.get("retry-after")).toMatch(/^[1-9]\d?$/);
    expect(await ben.outcome("GET /swaps")).toBe(200);
  });

  test("counts made-up sessions and unknown routes by the address that the proxy gives", async () => {
    const guess = (index: number) =>
      new Caller(proxied.transport, `guess${index}`).outcome(
        `GET /${index}`,
        undefined,
        from("192.0.2.1"),
      );
    expect(await allowedOf(12, guess)).toBe(10);
    const neighbour = proxied.visitor.outcome("GET /1", undefined, from("192.0.2.2"));
    expect(await neighbour).toBe("route_not_found");
  });

  test("gives an address an allowance for each step of signing in, and never refuses /health", async () => {
    const allowedAt = (route: string, body: () => object | undefined) =>
      allowedOf(25, () => proxied.visitor.outcome(route, body(), from("192.0.2.3")));
    const guess = () => ({ email: newAddress(), code: "000000" });
    expect(await allowedAt("POST /auth/otp/request", guess)).toBe(10);
    expect(await allowedAt("POST /auth/otp/verify", guess)).toBe(20);
    expect(await allowedAt("POST /auth/passkey/login", () => ({}))).toBe(20);
    expect(await allowedAt("GET /health", () => undefined)).toBe(25);
  });

  test("believes no forwarded address from a caller who is not the proxy", async () => {
    const pose = (index: number) =>
      direct.visitor.outcome("GET /swaps", undefined, from(`192.0.2.${index}`));
    expect(await allowedOf(12, pose)).toBe(10);
  });
});

describe("web pages", () => {
  const origin = "http://localhost:8081";
  const closed = serverForSuite(startMemoryServer);
  const open = serverForSuite(startMemoryServer, { allowedOrigins: [origin] });

  test("are not let in unless their origin was handed to the server", async () => {
    for (const [server, page] of [
      [closed, origin],
      [open, "https://elsewhere.example"],
    ] as const) {
      const reply = await server.visitor.call("GET /health", undefined, { origin: page });
      expect(reply.body).toEqual({ status: "ok" });
      expect(reply.headers.get("access-control-allow-origin")).toBeNull();
    }
  });

  test("get a preflight that can be cached", async () => {
    const { status, headers } = await open.visitor.call("OPTIONS /account", undefined, {
      origin,
      "access-control-request-method": "DELETE",
      "access-control-request-headers": "authorization",
    });
    expect(status).toBe(204);
    expect(headers.get("access-control-allow-methods")).toContain("DELETE");
    expect(headers.get("access-control-allow-headers")).toBe("authorization");
    expect(headers.get("access-control-max-age")).toBe("86400");
  });

  test("can read a refusal and its Retry-After", async () => {
    const { outcome, headers } = await open.visitor.call("GET /swaps", undefined, { origin });
    expect(outcome).toBe("signed_out");
    expect(headers.get("access-control-allow-origin")).toBe(origin);
    expect(headers.get("access-control-expose-headers")).toBe("Date, Retry-After");
  });
});
