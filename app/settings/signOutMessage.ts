import { formatCount } from "@/utils/text/count";

/** Why a sign-out would keep the book on the phone. */
interface LocalOnly {
  /** The two counts that Account shows. */
  pending: number;
  failedCount: number;
  failedScansWithText: number;
  isAllOnServer: boolean;
}

export function signOutMessage(local: LocalOnly, email: string, languageTag: string): string {
  const { pending, failedCount, failedScansWithText, isAllOnServer } = local;
  const held = [
    pending > 0 && `${formatCount(pending, "change", languageTag)} to send`,
    failedCount > 0 && formatCount(failedCount, "refused change", languageTag),
    failedScansWithText > 0 &&
      `what you typed for ${formatCount(failedScansWithText, "failed scan", languageTag)}`,
  ].filter(Boolean);
  if (isAllOnServer && held.length === 0) {
    return "Your book and its reminders are removed from this phone. The book stays in your account, and comes back when you sign in.";
  }
  const reason =
    held.length > 0
      ? `still has ${held.join(" and ")}`
      : "hasn't finished checking that your account has everything";
  return `This phone ${reason}, so your book stays on it, out of sight. Sign in here as ${email} to carry on. Your reminders stop until then.`;
}
