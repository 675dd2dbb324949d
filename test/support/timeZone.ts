// Jest hands each test file a copy of `process`, and Date listens only to the real one.
const { env } = process.getBuiltinModule("node:process");

/** Runs `work` as a phone in that IANA zone would. */
export function inTimeZone<T>(zone: string, work: () => T): T {
  const usual = env.TZ;
  env.TZ = zone;
  try {
    return work();
  } finally {
    if (usual === undefined) delete env.TZ;
    else env.TZ = usual;
  }
}

/** The moment that the local clock reads this, such as "2027-03-14T09:00". */
export function localMs(reading: string): number {
  return new Date(reading).getTime();
}
