import type { ServiceDevice } from "@/types/device";

import { AuthRoutes } from "./authRoutes";
import { CardRoutes } from "./cardRoutes";
import { Connection, type ApiSession } from "./connection";
import { SwapRoutes } from "./swapRoutes";
import { SyncRoutes } from "./syncRoutes";

/** The server's routes, by topic, over one connection. */
export class Api {
  readonly connection: Connection;
  readonly auth: AuthRoutes;
  readonly cards: CardRoutes;
  readonly swaps: SwapRoutes;
  readonly sync: SyncRoutes;

  constructor(device: Pick<ServiceDevice, "transport" | "clock">, session?: ApiSession) {
    this.connection = new Connection(device, session);
    this.auth = new AuthRoutes(this.connection);
    this.cards = new CardRoutes(this.connection);
    this.swaps = new SwapRoutes(this.connection);
    this.sync = new SyncRoutes(this.connection);
  }
}
