/** Ten years, so that a phone left in a drawer still learns that it must erase its book. */
const DELETION_RECEIPT_MS = 3650 * 24 * 60 * 60_000;

export function receiptExpiry(deletedAt: number): Date {
  return new Date(deletedAt + DELETION_RECEIPT_MS);
}
