/**
 * The switch rule: wherever there is doubt about a sharing switch, it is off. The phone and the
 * server both take their answers from here.
 */
import { MAIN_CODE_ID, parseSwitchId } from "./codes";

interface AnyRecord {
  type: string;
  id: string;
  payload?: unknown;
}

/** Why a phone checks all that it holds against the server again. */
export type StartOverReason =
  | "signIn"
  /** The operator restored a backup and said so, which turned every switch off. */
  | "declaredRestore"
  /** The server is found to be behind this phone. */
  | "silentRestore";

/** A switch that was deleted or never set is off. */
export function isOn(payload: unknown): boolean {
  return (payload as { on?: unknown } | null | undefined)?.on === true;
}

/** A switch-off overrides any version that it meets, and is never held back or discarded. */
export function isSwitchOff({ type, payload }: AnyRecord): boolean {
  return type === "share" && !isOn(payload);
}

/** Of two changes made apart, whether this phone's stands. A switch-on never does. */
export function winsSwitchConflict(localPayload: unknown): boolean {
  return !isOn(localPayload);
}

/** Any version that was saved here may have reached the server with its reply lost. */
export function mostRevealing(payloads: readonly unknown[]): unknown {
  return payloads.find(isOn) ?? payloads[0] ?? null;
}

/** A restored server has forgotten the later switch-off that a switch-on may have lost to. */
export function survivesStartOver(
  { payload, isUnsent }: { payload: unknown; isUnsent: boolean },
  reason: StartOverReason,
): boolean {
  return isOn(payload) ? isUnsent && reason === "signIn" : isUnsent || reason !== "declaredRestore";
}

/** A switch goes off with its value: Main's, and that of each code which has one among `held`. */
export function switchesOfRemovedValue(change: AnyRecord, held: Iterable<AnyRecord>): string[] {
  if (change.type !== "card" || change.payload || !parseSwitchId(change.id)) return [];
  const ids = new Set([change.id]);
  for (const { type, id } of held) {
    if (type === "share" && parseSwitchId(id)?.field === change.id) ids.add(id);
  }
  return [...ids];
}

/** The field that a switch-on opens. It was meant for the value that the user saw, and no other. */
export function fieldSwitchedOn({ type, id, payload }: AnyRecord): string | undefined {
  return type === "share" && isOn(payload) ? parseSwitchId(id)?.field : undefined;
}

/**
 * A name that was saved on no earlier one. Its phone took the card to be in nobody's hands and
 * switched fields on unasked, so those switch-ons stand only if they are stored along with it.
 */
export function isFirstName({ type, id, base }: AnyRecord & { base?: string | null }): boolean {
  return type === "card" && id === "displayName" && !base;
}

/** The code that a switch belongs to, if that is one that can be removed. */
export function removableCodeOf({ type, id }: AnyRecord): string | undefined {
  const codeId = type === "share" ? parseSwitchId(id)?.codeId : undefined;
  return codeId === MAIN_CODE_ID ? undefined : codeId;
}
