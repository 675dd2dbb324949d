import type { CodeRule } from "../rules/signInCodes";

export interface SignInCodeStore {
  update<T>(email: string, rule: CodeRule<T>): Promise<T>;
}
