import { z } from "zod";

import { signedInSchema } from "@/protocol/auth";
import type { ServiceDevice } from "@/types/device";

import { StorageFailure } from "../errors";
import { ENDED_SESSIONS_KEY } from "./endedSessions";

const SESSION_KEY = "session";
const INSTALLATION_KEY = "installation";

const savedSessionSchema = signedInSchema.extend({
  /** New at each sign-in, so that a file can tell that it is being taken up again. */
  signInId: z.string(),
});

export type SavedSession = z.infer<typeof savedSessionSchema>;

type SessionDevice = Pick<ServiceDevice, "secrets" | "storage" | "newId">;

/** This copy of the app's id. A new copy drops the sessions, which on iOS outlive the app. */
export async function installationIdOf(device: SessionDevice): Promise<string> {
  const known = await device.storage.get(INSTALLATION_KEY);
  if (known) return known;
  await forgetSession(device);
  await device.secrets.remove(ENDED_SESSIONS_KEY);
  const id = device.newId();
  await device.storage.set(INSTALLATION_KEY, id);
  return id;
}

export async function loadSession({ secrets }: SessionDevice): Promise<SavedSession | null> {
  return savedSessionSchema
    .nullable()
    .parse(JSON.parse((await secrets.get(SESSION_KEY)) ?? "null"));
}

export function saveSession({ secrets }: SessionDevice, session: SavedSession): Promise<void> {
  return secrets.set(SESSION_KEY, JSON.stringify(session)).catch(StorageFailure.raise);
}

export function forgetSession({ secrets }: SessionDevice): Promise<void> {
  return secrets.remove(SESSION_KEY);
}
