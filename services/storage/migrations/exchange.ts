/** Waiting scans, swaps to send and the occasion. They never leave this phone. */
export const EXCHANGE_TABLE = `
  CREATE TABLE exchange (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    body TEXT NOT NULL,  -- JSON
    PRIMARY KEY (kind, id)
  );`;
