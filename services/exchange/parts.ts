import type { ServiceDevice } from "@/types/device";

import type { Api } from "../api/api";
import type { Book } from "../book/book";
import type { Codes } from "../card/codes";
import type { OwnCard } from "../card/ownCard";
import type { Records } from "../storage/records";
import type { SwapInbox } from "./swapInbox";

/** The account's services that the scanner's side works with. */
export interface ExchangeParts {
  device: Pick<ServiceDevice, "clock" | "newId" | "locale" | "serverUrl" | "log">;
  userId: string;
  api: Api;
  records: Records;
  book: Book;
  card: OwnCard;
  codes: Codes;
  inbox: SwapInbox;
}
