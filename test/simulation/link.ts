import type { HttpReply, HttpRequest, Transport } from "@/types/system";

import { picked, type NetworkFault } from "./steps";

export interface Request extends Omit<HttpRequest, "signal"> {
  path: string;
}

export interface Reply {
  status: number;
  body: string;
  retryAfter?: string;
  date?: string | null;
}

/** Takes one request to the server, as often as it is called. */
type Delivery = () => Promise<Reply>;

interface Call {
  deliver: Delivery;
  /** Set once the server has answered. */
  reply?: Reply;
  resolve(reply: HttpReply): void;
  reject(error: Error): void;
}

const LOGIN_PAGE: Reply = { status: 200, body: "<html>Welcome to the Grand Hotel</html>" };
const BUSY: Reply = {
  status: 429,
  body: JSON.stringify({ code: "rate_limited", message: "Too many requests." }),
  retryAfter: "20",
};

/** One phone's way to the server. Nothing moves on it until the scenario says so. */
export class Link {
  private calls: Call[] = [];
  /** Requests that nobody waits for any more, and that can still arrive. */
  private readonly strays: Delivery[] = [];

  constructor(private readonly deliveryOf: (request: Request) => Delivery) {}

  readonly transport: Transport = (path, { signal, ...request }) =>
    new Promise((resolve, reject) => {
      const call = { deliver: this.deliveryOf({ path, ...request }), resolve, reject };
      this.calls.push(call);
      signal.addEventListener("abort", () => this.abandon([call]));
    });

  get isIdle() {
    return this.calls.length === 0;
  }

  get hasStrays() {
    return this.strays.length > 0;
  }

  async hop() {
    const call = this.calls.shift();
    if (!call) return;
    if (call.reply) return answer(call, call.reply);
    call.reply = await call.deliver();
    this.calls.push(call);
  }

  async deliverStray(index: number) {
    const deliver = picked(this.strays, index);
    if (!deliver) return;
    this.strays.splice(this.strays.indexOf(deliver), 1);
    await deliver();
  }

  /** Strikes the oldest call: its request if that has not arrived yet, and otherwise its reply. */
  async strike(fault: Exclude<NetworkFault, "timeOut">) {
    const call = this.calls.shift();
    if (!call) return;
    if (fault === "drop") return call.reject(new Error("The connection was reset."));
    if (fault === "loginPage") return answer(call, LOGIN_PAGE);
    if (fault === "busy") return answer(call, BUSY);
    if (fault === "repeat") {
      call.reply = await call.deliver();
      this.strays.push(call.deliver);
    }
    // Later calls overtake it.
    this.calls.push(call);
  }

  /** The app timed out or died, but what it sent is still on its way. */
  abandon(calls = this.calls) {
    for (const call of this.calls) {
      if (calls.includes(call) && !call.reply) this.strays.push(call.deliver);
    }
    this.calls = this.calls.filter((call) => !calls.includes(call));
  }
}

function answer(call: Call, { status, body, retryAfter, date }: Reply) {
  call.resolve({
    status,
    headers: { get: (name) => (name === "Date" ? date : retryAfter) ?? null },
    text: async () => body,
  });
}
