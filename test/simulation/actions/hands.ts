import type { Account } from "@/services/session/account";

import type { Check } from "../model/check";
import { valuesIn } from "../model/ledger";
import type { PhoneModel } from "../model/phone";
import type { MortalPhone } from "../phone";

/** What an action has to work with. It does what a screen would, and tells the model. */
export interface Hands {
  phone: MortalPhone;
  account: Account;
  model: PhoneModel;
  check: Check;
  /** No two actions get the same, so whatever one types can be traced. */
  serial: number;
  trueTime: number;
}

export function noteSaved({ model, trueTime }: Hands, value: string) {
  model.user.ledger.save(value, model.number, model.unheardClockChange ? 0 : trueTime);
}

export function noteSavedInBook(hands: Hands, value: string) {
  hands.check(valuesIn(hands.model.disk).includes(value), "What is called saved is on disk", value);
  noteSaved(hands, value);
}
