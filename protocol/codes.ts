import { z } from "zod";

import { SHARE_FIELDS, type ShareField } from "./card";

/** The code that every account has. The routes that name no code act on it. */
export const MAIN_CODE_ID = "main";

/** Any code but Main is named by a UUID in lower case, which the phone picks. */
export const addedCodeIdSchema = z.guid().lowercase();
export const codeIdSchema = z.union([z.literal(MAIN_CODE_ID), addedCodeIdSchema]);

/** One field's switch on one code. */
export interface SwitchKey {
  codeId: string;
  field: ShareField;
}

/** The id of a switch's `share` record: `phone` on Main, `<code id>/phone` on any other code. */
export function switchId(codeId: string, field: ShareField): string {
  return codeId === MAIN_CODE_ID ? field : `${codeId}/${field}`;
}

export function parseSwitchId(id: string): SwitchKey | undefined {
  const slash = id.indexOf("/");
  const field = SHARE_FIELDS.find((known) => known === id.slice(slash + 1));
  if (!field) return undefined;
  if (slash < 0) return { codeId: MAIN_CODE_ID, field };
  const codeId = id.slice(0, slash);
  return addedCodeIdSchema.safeParse(codeId).success ? { codeId, field } : undefined;
}
