import { isDeepStrictEqual } from "node:util";

import { isFinal } from "@/services/errors";
import { ContactImport } from "@/services/import/contactImport";
import type { Account } from "@/services/session/account";
import { UserError } from "@/utils/errors";
import { blankPerson } from "@/utils/people/fields";

import type { PhoneModel } from "./model/phone";
import { plain, type Check } from "./model/version";
import type { MortalPhone } from "./phone";
import { picked, type Action, type Field } from "./steps";

interface Hands {
  phone: MortalPhone;
  account: Account;
  model: PhoneModel;
  check: Check;
  /** No two actions get the same, so whatever one types can be traced. */
  serial: number;
}

const CONTACTS = ["Kofi", "Lena", "Mia", "Noor"].map((givenName, index) => ({
  id: String(index),
  givenName,
  emails: [{ address: `contact${index}@example.com` }],
}));

const answering = new WeakSet<Account>();

/** A second answer replaces a waiting scan's, whose how-met line would then count as lost. */
async function answerOnce(account: Account, token: string, answer: () => Promise<void>) {
  if (account.exchange.waitingScanOf(token) || answering.has(account)) return;
  answering.add(account);
  await answer().finally(() => answering.delete(account));
}

function rethrowIfFinal(error: unknown) {
  if (isFinal(error)) throw error;
}

function valueFor(field: Field, serial: number) {
  if (field === "phone") return `+1415555${1000 + serial}`;
  return field === "email" ? `me${serial}@example.com` : { username: `me_${serial}` };
}

async function importContacts(
  { hardware }: MortalPhone,
  account: Account,
  ticked: typeof CONTACTS,
  howMet: string,
) {
  hardware.addressBook.contacts = CONTACTS;
  const visit = new ContactImport(hardware, account);
  await visit.addressBook.open();
  await visit.addressBook.requestAccess();
  for (const { id } of ticked) visit.selection.toggle(id);
  await visit.run({ howMet, tags: "" });
}

/** Does what a screen would. It tells the model only what the user was told had worked. */
export async function act(action: Action, { phone, account, model, check, serial }: Hands) {
  const { book, card, codes, exchange, inbox } = account;
  const people = book.store.getState().entries.map(({ person }) => person);
  const person = "pick" in action ? picked(people, action.pick) : undefined;
  const howMet = `Met <${serial}>`;
  const saved = (key: string) => model.disk.get(key)?.payload;
  const checkSaved = (holds: unknown) => check(holds, "What is called saved is on disk", action);
  const checkMet = (id: string) =>
    checkSaved(JSON.stringify(saved(`person/${id}`))?.includes(howMet));

  switch (action.kind) {
    case "add":
      return checkMet(await book.add({ ...blankPerson("manual"), firstName: "Sam", howMet }));
    case "edit":
      if (!person) return;
      await book.edit(person, { ...person, howMet });
      return checkMet(person.id);
    case "delete":
      if (!person) return;
      await book.remove([person.id]);
      return checkSaved(saved(`person/${person.id}`) === null);
    case "import": {
      const ticked = action.picks.map((index) => CONTACTS[index]!);
      await importContacts(phone, account, ticked, howMet);
      const onDisk = JSON.stringify([...model.disk.values()]);
      return checkSaved(ticked.every(({ emails }) => onDisk.includes(emails[0]!.address)));
    }
    case "setValue": {
      const value = valueFor(action.field, serial);
      await card.setValue(action.field, value);
      return checkSaved(isDeepStrictEqual(saved(`card/${action.field}`), plain({ value })));
    }
    case "removeValue":
      await card.removeValue(action.field);
      return void model.owedSwitchOffs.add(action.field);
    case "switch":
      await card.setShared(action.field, action.on);
      model.owedSwitchOffs[action.on ? "delete" : "add"](action.field);
      return checkSaved(saved(`share/${action.field}`).on === action.on);
    case "regenerate": {
      const shown = codes.get("main")?.token;
      const failure = await codes.regenerate().catch((error) => error);
      if (failure) return check(failure instanceof UserError, "A failed regenerate says why");
      const stillThere = [model.own.liveToken, codes.get("main")?.token];
      return check(!stillThere.includes(shown), "Regenerate never pretends");
    }
    case "scan": {
      const { tokens } = model.friend;
      const token = (action.oldCode && tokens.at(-2)) || tokens.at(-1)!;
      const choices = { howMet, sendBack: action.sendBack };
      const scanned = action.waitForCard && (await exchange.lookUp(token).catch(rethrowIfFinal));
      if (phone.account !== account) return;
      return answerOnce(account, token, async () => {
        if (action.sendBack) model.sawCardBackOffered(token);
        if (scanned) checkMet(await exchange.keep(scanned, choices));
        else await exchange.queue(token, choices).then(() => model.owedScans.push(howMet));
        if (action.sendBack) model.owedCardsBack.add(token);
      });
    }
    case "refresh": {
      const linked = people.find(({ cardToken }) => cardToken);
      return void (linked && (await exchange.refresh(linked.id)));
    }
    case "answerSwap": {
      const [swap] = inbox.store.getState().swaps;
      if (!swap) return;
      if (action.accept) checkMet(await inbox.accept(swap, { howMet }));
      else await inbox.dismiss(swap.id);
      return checkSaved(saved(`swap/${swap.id}`));
    }
    case "signOut":
      return action.others ? phone.session.signOutOthers() : phone.session.signOut();
  }
}
