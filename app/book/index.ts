export { BookScreen } from "./book";
