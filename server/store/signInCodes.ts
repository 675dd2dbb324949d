import type { SignInCodeRule } from "../rules/signInCodes";

export interface SignInCodeStore {
  update<T>(email: string, rule: SignInCodeRule<T>): Promise<T>;
}
