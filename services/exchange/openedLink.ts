import { createStore, type StoreApi } from "zustand/vanilla";

import type { Links } from "@/types/system";
import { isCardLink } from "@/utils/card/link";

export type OpenedLink = StoreApi<{ url: string | null }>;

/** Holds the card link that opened the app until a signed-in screen takes it. */
export function holdOpenedLink(links: Links): OpenedLink {
  const store: OpenedLink = createStore(() => ({ url: null as string | null }));
  const hold = (url: string | null): void => {
    if (url && isCardLink(url)) store.setState({ url });
  };
  void links.initial().then(hold);
  links.subscribe(hold);
  return store;
}
