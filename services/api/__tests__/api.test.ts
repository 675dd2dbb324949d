import { setImmediate as nextTurn } from "node:timers/promises";

import { createFakeClock } from "@/test/fakes/system";
import { never, ourError, reply } from "@/test/faults/helpers";
import type { HttpReply, Transport } from "@/types/system";

import { Unreachable } from "../../errors";
import { Api } from "../api";

function apiAnswering(answer: () => Promise<HttpReply>) {
  const clock = createFakeClock(0);
  const transport = jest.fn<ReturnType<Transport>, Parameters<Transport>>(answer);
  const onEnded = jest.fn();
  const api = new Api({ clock, transport }, { token: "secret", onEnded });
  return { api, clock, transport, onEnded };
}

test.each([
  ["no reply comes", never],
  ["the body stalls", async () => ({ ...reply(200, ""), text: never })],
])("a request is given up after ten seconds when %s", async (_name, answer) => {
  const { api, clock, transport } = apiAnswering(answer);
  const failed = jest.fn();
  api.sync.pull(0).catch(failed);
  clock.advance(9999);
  await nextTurn();
  expect(failed).not.toHaveBeenCalled();
  clock.advance(1);
  await nextTurn();
  expect(failed).toHaveBeenCalledWith(expect.any(Unreachable));
  expect(transport.mock.calls[0]![1].signal.aborted).toBe(true);
});

test("closing gives up what is in flight, and sends nothing more", async () => {
  const { api, transport } = apiAnswering(never);
  const inFlight = api.sync.pull(0);
  api.connection.close();
  await expect(inFlight).rejects.toThrow(Unreachable);
  await expect(api.sync.pull(0)).rejects.toThrow(Unreachable);
  expect(transport).toHaveBeenCalledTimes(1);
});

test("a POST with nothing to say carries the session and no body", async () => {
  const { api, transport } = apiAnswering(async () => reply(204, ""));
  await api.auth.signOut();
  const { headers, body } = transport.mock.calls[0]![1];
  expect({ headers, body }).toEqual({ headers: { Authorization: "Bearer secret" } });
});

test.each([
  ["Wed, 03 Mar 2027 09:00:00 GMT", "2027-03-03T09:00:00.000Z"],
  ["mangled by a proxy", "1970-01-01T00:00:00.000Z"],
])("a card whose reply is dated %j was taken at %s", async (date, takenAt) => {
  const card = { ownerId: "maya", displayName: "Maya", handles: [] };
  const { api } = apiAnswering(async () => Response.json(card, { headers: { date } }));
  expect(await api.cards.resolveCard("token")).toEqual({ card, takenAt });
});

test.each([
  ["signed_out", 1],
  ["passkey_refused", 0],
] as const)("our 401 %s ends the session %d times", async (code, times) => {
  const { api, onEnded } = apiAnswering(async () => ourError(code));
  await expect(api.auth.registerPasskey({})).rejects.toThrow(`The server says ${code}.`);
  expect(onEnded).toHaveBeenCalledTimes(times);
});
