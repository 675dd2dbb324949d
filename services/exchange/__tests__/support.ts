export async function scan(phone, token, choices = {}) {
  const { exchange } = phone.account;
  return exchange.keep(await exchange.lookUp(token), { howMet: "Climbing gym", ...choices });
}

export function queue(phone, token, choices = {}) {
  return phone.account.exchange.queue(token, { howMet: "Night train", ...choices });
}

export const queued = (phone) => phone.account.exchange.store.getState();
export const inbox = (phone) => phone.account.inbox.store.getState().swaps;
export const duplicates = (phone) => phone.account.book.store.getState().duplicates;
export const regenerate = (phone) => phone.account.codes.regenerate();
