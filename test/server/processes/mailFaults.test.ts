import { once } from "node:events";
import { createServer, type Socket } from "node:net";
import { createInterface } from "node:readline";

import { LOOPBACK, portOf } from "@/dev/launcher/ports";

import { times } from "../changes";
import { Deployment, type Instance } from "./deployment";

const NOT_SENT = {
  code: "mail_not_sent",
  message: "We couldn't send the email just now. Try again soon.",
};

const mails: { fault: string; code: string }[] = [];
let greets = true;

/** Speaks SMTP, with the fault that the recipient's address names. */
function serveSmtp(socket: Socket) {
  const say = (line: string) => socket.write(`${line}\r\n`);
  function every(ms: number, line: string) {
    const timer = setInterval(() => say(line), ms);
    socket.on("close", () => clearInterval(timer));
  }
  let fault = "";
  let message: string | undefined;

  function onRecipient(line: string) {
    fault = line.match(/<(\w+)@/)![1]!;
    if (fault === "unknown") say(`550 ${line}`);
    else if (fault === "busy") say("451 Try later");
    else if (fault === "dragging") every(500, "250-Wait");
    else say("250 OK");
  }
  function onMessage(whole: string) {
    if (fault === "spam") return say("554 Refused");
    mails.push({ fault, code: whole.match(/code is (\d+)/)![1]! });
    return fault === "cut" ? socket.destroy() : every(7500, "250 OK");
  }

  if (greets) say("220 Ready");
  createInterface(socket.on("error", () => {}))
    .on("error", () => {})
    .on("line", (line) => {
      if (message !== undefined)
        return line === "." ? onMessage(message) : (message += `${line}\n`);
      if (line.startsWith("RCPT")) return onRecipient(line);
      if (line === "DATA") message = "";
      return say(line === "DATA" ? "354 Go on" : "250 OK");
    });
}

const smtp = createServer(serveSmtp);
let deployment: Deployment;
let server: Instance;

beforeAll(async () => {
  await once(smtp.listen(0, LOOPBACK).unref(), "listening");
  deployment = await Deployment.create();
  server = await deployment.start({ SMTP_URL: `smtp://${LOOPBACK}:${portOf(smtp)}` });
});
afterAll(() => deployment.close());

const ask = (fault: string) =>
  server.visitor.call("POST /auth/otp/request", { email: `${fault}@example.com` });

test.each([
  ["answers after 7.5 seconds", "late"],
  ["hangs up", "cut"],
])("a mail that SMTP takes before it %s counts, and its code works", async (_how, fault) => {
  const earlier = await Promise.all(times(4, () => ask(fault)));
  const last = await ask(fault);
  for (const { status, body } of [...earlier, last]) {
    expect([status, body.message]).toEqual([202, expect.stringContaining("its code will work")]);
  }
  expect((await ask(fault)).outcome).toBe("rate_limited");

  const sent = mails.filter((mail) => mail.fault === fault);
  expect(sent).toHaveLength(5);
  const entry = { email: `${fault}@example.com`, code: sent.at(-1)!.code };
  expect(await server.visitor.outcome("POST /auth/otp/verify", entry)).toBe(200);
});

test("the address is blamed only when SMTP refuses it for good, and is never logged", async () => {
  expect((await ask("unknown")).body).toEqual({
    code: "mail_not_sent",
    message: "We couldn't send email to this address. Check it and try again.",
  });
  const replies = await Promise.all(["busy", "spam", "dragging"].map(ask));
  greets = false;
  replies.push(await ask("ungreeted"));
  await once(smtp.close(), "close");
  replies.push(await ask("down"));
  expect(replies.map(({ body }) => body)).toEqual(times(5, () => NOT_SENT));

  expect(await server.process.stop()).toBe(0);
  expect(server.process.output).toContain('"responseCode":550');
  expect(server.process.output).not.toContain("example.com");
});
