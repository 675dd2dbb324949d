export type Os = "ios" | "android";

/** One system permission. iOS prompts once, and Android until it has been refused twice. */
export function createPermission(os: Os) {
  const mostPrompts = os === "ios" ? 1 : 2;
  const permission = {
    /** What the system's settings say now. */
    status: "undetermined",
    /** What the user will answer at the prompt. */
    answer: "granted",
    prompts: 0,
    async get() {
      const granted = permission.status === "granted";
      const canAskAgain = granted || permission.prompts < mostPrompts;
      return { status: permission.status, granted, canAskAgain, expires: "never" };
    },
    async request() {
      if (permission.status !== "granted" && permission.prompts < mostPrompts) {
        permission.prompts += 1;
        permission.status = permission.answer;
      }
      return permission.get();
    },
  };
  return permission;
}
