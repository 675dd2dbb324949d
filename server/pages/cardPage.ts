import { CARD_SCHEME_PREFIX, PRIVACY_PAGE_PATH } from "@/protocol/links";

import type { Settings } from "../settings";
import { renderPage, type Page } from "./frame";
import { html, type Html } from "./html";

type StoreLinks = Pick<Settings, "appStoreUrl" | "playStoreUrl">;

/** Only the browser has the fragment, so only it can make the link that opens the app. */
const SCRIPT = String.raw`
  function showLink() {
    const token = location.hash.match(/^#([\w-]{22})(?![\w-])/)?.[1];
    document.getElementById("card").hidden = !token;
    document.getElementById("cut-short").hidden = Boolean(token) || !location.hash;
    if (token) document.getElementById("open").href = "${CARD_SCHEME_PREFIX}" + token;
  }
  addEventListener("hashchange", showLink);
  showLink();
`;

function whereToGetIt({ appStoreUrl, playStoreUrl }: StoreLinks): Html {
  const buttons = Object.entries({ "App Store": appStoreUrl, "Google Play": playStoreUrl }).flatMap(
    ([store, url]) => (url ? html`<a class="button secondary" href="${url}">${store}</a>` : []),
  );
  return buttons.length > 0
    ? html`<div class="buttons">${buttons}</div>`
    : html`<p>Ask the person who shared their card where to get it.</p>`;
}

/** Where a shared link leads when the app didn't take it. It is the same for every card. */
export function cardPage(storeLinks: StoreLinks): Page {
  return renderPage({
    title: "Evermet",
    subtitle: "Your private book of everyone you have ever met, and how you met them.",
    script: SCRIPT,
    main: html`
      <section id="card" hidden>
        <h2>Someone shared their card</h2>
        <p class="muted">
          It opens in the app, where you choose whether to save it. If you don't have Evermet yet,
          get it and come back to this link.
        </p>
        <div class="buttons"><a id="open" class="button primary">Open in Evermet</a></div>
      </section>
      <p id="cut-short" class="notice" hidden>
        Part of this link is missing or has changed. Ask for it again.
      </p>
      <noscript>
        <p class="notice">
          To open a card, copy the link that you were sent. In Evermet, tap Scan, then Paste a link.
        </p>
      </noscript>
      <section>
        <h2>Get Evermet</h2>
        <p class="muted">
          Swap details by scanning a code, and choose what yours gives away. It works offline, and
          has no feed, no followers and no public profile.
        </p>
        ${whereToGetIt(storeLinks)}
      </section>
      <a class="button" href=".${PRIVACY_PAGE_PATH}">Privacy</a>
    `,
  });
}
