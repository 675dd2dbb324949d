import { phoneKey } from "../phones/phones";

interface Reachable {
  phones: readonly { number: string }[];
  emails: readonly { address: string }[];
}

export function emailKey(address: string): string {
  return address.toLowerCase();
}

/** A key for each phone and email. Entries that share one may be the same person. */
export function contactKeysOf({ phones, emails }: Reachable): string[] {
  return [
    ...phones.map(({ number }) => phoneKey(number)),
    ...emails.map(({ address }) => emailKey(address)),
  ];
}
