export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  /** Milliseconds since the launch. Setting the clock doesn't move it, but sleep may pause it. */
  elapsed(): number;
  /** Runs `task` once after `delayMs`, unless the returned function is called first. */
  after(delayMs: number, task: () => void): Unsubscribe;
}

export interface LoggedError {
  name: string;
  code?: string;
  frames: string[];
}

/** Takes what failed, then the error and each of its causes. An entry holds no personal data. */
export type Logger = (entry: { task: string; errors: LoggedError[] }) => void;

export interface HttpRequest {
  method: "GET" | "POST" | "DELETE";
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export interface HttpReply {
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
}

/** Sends a request to the Evermet server. `path` starts with a slash. */
export type Transport = (path: string, request: HttpRequest) => Promise<HttpReply>;

/** A fact about the phone that can change. Listeners hear only of changes. */
export interface Signal<T> {
  current(): T;
  subscribe(listener: (value: T) => void): Unsubscribe;
}

export interface Locale {
  /** Such as "en-GB". Dates and numbers are shown in it. */
  languageTag: string;
  /** Such as "GB". Phone numbers without a country code are read in it. */
  region: string | undefined;
  /** The phone's own switch. Without one, the language decides. */
  uses24Hours?: boolean;
}

/** "undetermined" means that asking would show the system's prompt for the first time. */
export type Permission = "undetermined" | "granted" | "denied";

export interface Links {
  /** The link that launched the app. */
  initial(): Promise<string | null>;
  /** Links opened while the app runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Rejects when nothing on the phone can open it. */
  open(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface Display {
  /** Keeps the screen awake and fully bright until the returned function is called. */
  holdBright(): Unsubscribe;
}

export interface Clipboard {
  copy(text: string): Promise<void>;
  paste(): Promise<string>;
}

export interface ViewCapture {
  /** A drawn view as a PNG, in base64. */
  toPng(view: { current: unknown }): Promise<string>;
}

export interface Haptics {
  success(): void;
}
