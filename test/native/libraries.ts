// This library chooses its decoders as it loads, by the globals that it finds.
jest.mock("@exodus/bytes/encoding-lite.js", () => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined, HermesInternal: {} });
  const asOnHermes = jest.requireActual("@exodus/bytes/encoding-lite.js");
  Object.assign(globalThis, { Buffer, HermesInternal: undefined });
  return asOnHermes;
});
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// Nothing is laid out here, and a list with no size draws no rows.
jest.mock("@shopify/flash-list", () => ({
  FlashList: jest.requireActual("react-native").FlatList,
}));
