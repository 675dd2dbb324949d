import { switchKey } from "../model/sharing";
import { picked, type CardAction, type Field } from "../steps";
import type { Hands } from "./hands";

function valueFor(field: Field, serial: number) {
  if (field === "phone") return `+1212555${1000 + serial}`;
  return field === "email" ? `me${serial}@example.com` : { username: `me_${serial}` };
}

export async function actOnCard(
  action: CardAction,
  { phone, account, model, check, serial, trueTime }: Hands,
) {
  const { card, codes } = account;
  const { sharing } = model.user;
  // My card offers nothing until the codes have been fetched.
  const code = picked(codes.all, "pick" in action ? action.pick : 0);
  if (!code) return;

  switch (action.kind) {
    case "setValue":
      return card.setValue(action.field, valueFor(action.field, serial));
    case "removeValue": {
      const ids = card.store.getState().codeIds;
      await card.removeValue(action.field);
      return ids.forEach((id) => sharing.switchOff(model.number, switchKey(id, action.field)));
    }
    case "switch": {
      const key = switchKey(code.id, action.field);
      // An app that dies may have saved it or not, so each is noted at the moment that asks least.
      if (action.on) sharing.switchOn(model.number, key);
      await card.setShared(action.field, action.on, code.id);
      return void (action.on || sharing.switchOff(model.number, key));
    }
    case "makeCode": {
      const id = phone.hardware.newId();
      for (const field of action.fields) sharing.switchOn(model.number, switchKey(id, field));
      return codes.create(id, `Code ${serial}`, action.fields);
    }
    case "endCode":
      return codes.setEnd(
        code.id,
        action.inMs ? new Date(trueTime + action.inMs).toISOString() : null,
      );
    case "regenerate":
    case "removeCode":
      if (action.kind === "regenerate") await codes.regenerate(code.id);
      else if (code.id === "main") return;
      else await codes.remove(code.id);
      return check(sharing.isDead(code.token, -Infinity), "Revoking never pretends", action);
  }
}
