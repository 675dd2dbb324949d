import type { CodeState, CodeStep } from "../rules/signInCodes";

export interface SignInCodeStore {
  update<T>(email: string, step: (state: CodeState) => CodeStep<T>): Promise<T>;
}
