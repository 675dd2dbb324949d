import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import path from "node:path";

import type { CaughtCode, MailCatcher } from "./mailCatcher";
import { LOOPBACK, portOf } from "./ports";

/** Serves a live list of the codes caught from now on, and gives its address. */
export async function serveMailPage(mail: MailCatcher): Promise<string> {
  const codes: CaughtCode[] = [];
  mail.events.on("code", (caught) => codes.unshift(caught));
  const page = await readFile(path.join(__dirname, "mailPage.html"));
  const server = createServer((request, response) => {
    if (request.url !== "/codes") {
      response.writeHead(200, { "content-type": "text/html" }).end(page);
      return;
    }
    const sendCodes = (): void => void response.write(`data: ${JSON.stringify(codes)}\n\n`);
    response.writeHead(200, { "content-type": "text/event-stream" });
    response.on("close", () => mail.events.off("code", sendCodes));
    mail.events.on("code", sendCodes);
    sendCodes();
  });
  await once(server.listen(0, LOOPBACK), "listening");
  return `http://${LOOPBACK}:${portOf(server)}`;
}
