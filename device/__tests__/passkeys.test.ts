import { Platform } from "react-native";
import { create, get } from "react-native-passkeys";

import { messageOf } from "@/utils/errors";

import { passkeys } from "../passkeys";

jest.mock("react-native-passkeys", () => ({ create: jest.fn(), get: jest.fn() }));

const creation = {
  challenge: "q7Zp0v_Xk3-LmN8s",
  rp: { id: "example.com" },
  user: { id: "dXNlcg" },
};
const request = {
  challenge: "q7Zp0v_Xk3-LmN8s",
  rpId: "example.com",
  userVerification: "required",
};

const nativeError = (code, message) => Object.assign(new Error(message), { code });

beforeEach(() => jest.resetAllMocks());

test("closing the system's sheet is no error", async () => {
  const cancelled = Platform.select({
    ios: nativeError("ERR_USER_CANCELLED", "The operation couldn’t be completed."),
    android: nativeError("Passkey Get", "UserCancelled"),
  });
  create.mockRejectedValue(cancelled);
  get.mockRejectedValue(cancelled);
  expect(await passkeys.create(creation)).toBeNull();
  expect(await passkeys.get(request)).toBeNull();
});

test.each(
  Platform.select({
    ios: [
      ["ERR_BIOMETRIC", "Biometrics must be enabled", /Face ID or Touch ID/],
      ["ERR_NOT_CONFIGURED", "Not associated with domain", /Something went wrong/],
    ],
    android: [
      ["Passkey Get", "NoCredentials", /no passkey for Evermet/],
      ["Passkey Get", "NotConfigured", /Something went wrong/],
    ],
  }),
)("%s (%s) is put in the user's words", async (code, message, shown) => {
  get.mockRejectedValue(nativeError(code, message));
  expect(await passkeys.get(request).catch(messageOf)).toMatch(shown);
});

test("a phone that holds one of the account's passkeys says so", async () => {
  create.mockRejectedValue(
    Platform.select({
      ios: nativeError("ERR_UNKNOWN", "An unknown exception occured"),
      android: nativeError("Passkey Create", "DomError: InvalidStateError - Not NotAllowedError"),
    }),
  );
  const excludeCredentials = [{ id: "bWFkZQ", type: "public-key" }];
  expect(await passkeys.create({ ...creation, excludeCredentials }).catch(messageOf)).toMatch(
    /already has/,
  );
});

test("an account with no passkey is never told that it has one", async () => {
  create.mockRejectedValue(nativeError("ERR_UNKNOWN", "An unknown exception occured"));
  expect(await passkeys.create(creation).catch(messageOf)).toMatch(/Something went wrong/);
});

test("options that would crash or block iOS never reach it", async () => {
  await expect(passkeys.create({ ...creation, rp: {} })).rejects.toThrow();
  await expect(passkeys.get({ ...request, challenge: "not base64url!" })).rejects.toThrow();
  expect(create).not.toHaveBeenCalled();
  expect(get).not.toHaveBeenCalled();
});
