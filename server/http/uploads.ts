import type { IncomingMessage } from "node:http";

import type { FastifyInstance } from "fastify";

/** For all the bodies that have begun to arrive, whoever sends them. */
const UPLOAD_MEMORY_BYTES = 64_000_000;
/** About what a connection holds before its body, so that the number of uploads is bounded too. */
const CONNECTION_BYTES = 16_000;

/**
 * Bounds the memory of unfinished uploads. Room is made by hanging up on the one that holds most,
 * not by refusing the next, so stalled senders lock nobody out and a slow phone is the last to go.
 */
export function limitUploadMemory(app: FastifyInstance): void {
  const bytesByUpload = new Map<IncomingMessage, number>();
  let totalBytes = 0;

  const bytesOf = (upload: IncomingMessage): number => bytesByUpload.get(upload) ?? 0;

  function forget(upload: IncomingMessage): void {
    totalBytes -= bytesOf(upload);
    bytesByUpload.delete(upload);
  }

  function charge(upload: IncomingMessage, bytes: number): void {
    if (!bytesByUpload.has(upload)) return;
    bytesByUpload.set(upload, bytesOf(upload) + bytes);
    totalBytes += bytes;
    while (totalBytes > UPLOAD_MEMORY_BYTES) {
      const others = [...bytesByUpload.keys()].filter((other) => other !== upload);
      const largest = others.reduce(
        (most, other) => (bytesOf(other) > bytesOf(most) ? other : most),
        others[0] ?? upload,
      );
      forget(largest);
      largest.destroy(new Error("Too many uploads are unfinished."));
    }
  }

  app.addHook("preParsing", ({ raw: upload, headers }, reply, _payload, done) => {
    if (headers["content-length"] || headers["transfer-encoding"]) {
      bytesByUpload.set(upload, 0);
      charge(upload, CONNECTION_BYTES);
      // Paused, so that no byte flows before Fastify's parser listens too.
      upload.pause().on("data", (chunk: Buffer) => charge(upload, chunk.length));
      const onOver = (): void => forget(upload);
      upload.on("end", onOver).on("close", onOver);
      reply.raw.on("close", onOver);
    }
    done();
  });
}
