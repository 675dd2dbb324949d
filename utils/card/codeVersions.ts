import type { Code, CodeRequest } from "@/protocol/codes";

/** Codes by id. Null marks one that was removed. */
export type CodesById = Record<string, Code | null>;

/** A removal is final. Otherwise the newer token counts first, and then the later change. */
function isNewer(code: Code | null, than: Code | null): boolean {
  if (!code || !than) return than !== null;
  return code.tokenCreatedAt + code.changedAt > than.tokenCreatedAt + than.changedAt;
}

/** The newer version of each code, so that a reply or a pull that comes late changes nothing. */
export function newestOf(held: CodesById, heard: CodesById): CodesById {
  const newest = { ...held };
  for (const [id, code] of Object.entries(heard)) {
    const known = held[id];
    if (known === undefined || isNewer(code, known)) newest[id] = code;
  }
  return newest;
}

/** What to ask for again of a server that has gone back to a backup, and holds an earlier code. */
export function repairOf(onServer: Code, latest: Code | null = onServer): CodeRequest | undefined {
  if (!latest) return { action: "remove" };
  const { token, revision } = onServer;
  if (latest.token !== token || (latest.ended && !onServer.ended))
    return { action: "regenerate", token };
  if (latest.endsAt === onServer.endsAt || onServer.ended) return undefined;
  return { action: "setEnd", revision, endsAt: latest.endsAt };
}
