import { setImmediate as nextTurn } from "node:timers/promises";

import { isFinal } from "@/services/errors";

import { textValue } from "../model/ledger";
import { FIELDS, picked, type ExchangeAction } from "../steps";
import { noteSaved, noteSavedInBook, type Hands } from "./hands";

function rethrowIfFinal(error: unknown) {
  if (isFinal(error)) throw error;
}

async function scan(action: Extract<ExchangeAction, { kind: "scan" }>, hands: Hands) {
  const { phone, account, model, serial } = hands;
  const { card, codes, exchange } = account;
  const token = picked([...model.user.friend.sharing.codeOf.keys()].reverse(), action.pick)!;
  const scanned = action.waitForCard && (await exchange.lookUp(token).catch(rethrowIfFinal));
  await nextTurn();
  if (phone.account !== account) return;

  const codeId = picked(codes.all, action.pick)?.id ?? "main";
  const choices = { howMet: textValue(serial), sendBack: action.sendBack, codeId };
  const { values, switches } = card.forCode(codeId).card;
  const fields = FIELDS.filter((field) => switches[field] && values[field]);
  if (action.sendBack) model.offers.push({ codeId, fields });
  // A second Save of one code takes the place of the first one's choice.
  else if (exchange.store.getState().scans.some((held) => held.token === token))
    model.owesSwap = false;
  if (scanned) await exchange.keep(scanned, choices);
  else await exchange.queue(token, choices);
  (scanned ? noteSavedInBook : noteSaved)(hands, choices.howMet);
  model.owesSwap ||= action.sendBack;
}

export async function actOnExchange(action: ExchangeAction, hands: Hands) {
  const { book, exchange, inbox } = hands.account;
  switch (action.kind) {
    case "scan":
      return scan(action, hands);
    case "refresh": {
      const linked = book.store.getState().entries.find(({ person }) => person.cardToken);
      return void (linked && (await exchange.refresh(linked.person.id)));
    }
    case "answerSwap": {
      const [swap] = inbox.store.getState().swaps;
      if (!swap) return;
      if (!action.accept) return inbox.dismiss(swap.id);
      await inbox.accept(swap, { howMet: textValue(hands.serial) });
      return noteSavedInBook(hands, textValue(hands.serial));
    }
  }
}
