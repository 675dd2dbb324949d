import {
  createECDH,
  createHash,
  createPrivateKey,
  randomUUID,
  sign,
  type KeyObject,
} from "node:crypto";

import { isoCBOR } from "@simplewebauthn/server/helpers";

import type { Caller } from "./caller";

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HAS_CREDENTIAL = 0x40;

const sha256 = (data: string | Buffer) => createHash("sha256").update(data).digest();
const cbor = (entries: [string | number, any][]) => Buffer.from(isoCBOR.encode(new Map(entries)));
const inBase64Url = (parts: Record<string, Buffer>) =>
  Object.fromEntries(
    Object.entries(parts).map(([name, part]) => [name, part.toString("base64url")]),
  );

/** One ES256 passkey in software. Its fields can be changed to make it misbehave. */
export class Authenticator {
  origin = "https://evermet.example";
  rpId = "evermet.example";
  verifiesUser = true;
  /** Synced passkeys always say 0, and hardware keys count up. */
  counter = 0;
  readonly id: Buffer;
  private readonly publicKey: Buffer;
  private readonly key: KeyObject;

  /** The same seed gives the same passkey. */
  constructor(seed: string = randomUUID()) {
    const d = sha256(seed);
    const curve = createECDH("prime256v1");
    curve.setPrivateKey(d);
    const [x, y] = [curve.getPublicKey().subarray(1, 33), curve.getPublicKey().subarray(33)];
    const key = { kty: "EC", crv: "P-256", ...inBase64Url({ d, x, y }) };
    this.key = createPrivateKey({ key, format: "jwk" });
    this.publicKey = cbor([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, new Uint8Array(x)],
      [-3, new Uint8Array(y)],
    ]);
    this.id = sha256(this.publicKey);
  }

  create({ challenge }: { challenge: string }) {
    const authData = Buffer.concat([
      this.authenticatorData(HAS_CREDENTIAL),
      Buffer.alloc(16),
      Buffer.from([0, this.id.length]),
      this.id,
      this.publicKey,
    ]);
    return this.credential({
      clientDataJSON: this.clientData("webauthn.create", challenge),
      attestationObject: cbor([
        ["fmt", "none"],
        ["attStmt", new Map()],
        ["authData", new Uint8Array(authData)],
      ]),
    });
  }

  get({ challenge }: { challenge: string }) {
    const clientDataJSON = this.clientData("webauthn.get", challenge);
    const authenticatorData = this.authenticatorData();
    const signed = Buffer.concat([authenticatorData, sha256(clientDataJSON)]);
    const signature = sign("sha256", signed, this.key);
    return this.credential({ clientDataJSON, authenticatorData, signature });
  }

  async register(member: Caller) {
    const { body: options } = await member.call("POST /auth/passkey/register", {});
    return member.outcome("POST /auth/passkey/register", { credential: this.create(options) });
  }

  async logIn(visitor: Caller) {
    const { body: options } = await visitor.call("POST /auth/passkey/login", {});
    return visitor.call("POST /auth/passkey/login", { credential: this.get(options) });
  }

  private clientData(type: string, challenge: string) {
    return Buffer.from(JSON.stringify({ type, challenge, origin: this.origin }));
  }

  private authenticatorData(flags = 0) {
    const tail = Buffer.alloc(5);
    tail.writeUInt8(flags | USER_PRESENT | (this.verifiesUser ? USER_VERIFIED : 0));
    tail.writeUInt32BE(this.counter, 1);
    return Buffer.concat([sha256(this.rpId), tail]);
  }

  private credential(parts: Record<string, Buffer>) {
    const id = this.id.toString("base64url");
    const response = inBase64Url(parts);
    return { id, rawId: id, type: "public-key", response, clientExtensionResults: {} };
  }
}
