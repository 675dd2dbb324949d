export { SignInScreen } from "./sign-in";
export { UnopenedBookScreen } from "./unopened-book";
export { UnsentChangesScreen } from "./unsent-changes";
