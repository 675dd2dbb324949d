import { hash } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { Html, html } from "./html";

export interface Page {
  headers: Record<string, string>;
  body: string;
}

interface PageContent {
  title: string;
  subtitle: string;
  main: Html;
  script?: string;
}

const STYLE = readFileSync(join(__dirname, "page.css"), "utf8");

const CROSSINGS = "M-17 -26a26 26 0 0 1 26 26M17 26a26 26 0 0 1 -26 -26";
const MARK = html`<svg
  xmlns="http://www.w3.org/2000/svg"
  width="64"
  height="64"
  viewBox="-68 -68 136 136"
  aria-hidden="true"
>
  <rect x="-68" y="-68" width="136" height="136" rx="34" fill="#0b5fc7" />
  <g fill="none" stroke="#fff" stroke-width="10">
    <circle cx="-17" r="26" />
    <circle cx="17" r="26" />
    <path d="${CROSSINGS}" stroke="#0b5fc7" stroke-width="16" />
    <path d="${CROSSINGS}" stroke-linecap="round" />
  </g>
</svg>`;

/** An inline element, and the directive that allows exactly its content. */
function inline(tag: "style" | "script", content: string): { element: Html; directive: string } {
  return {
    element: new Html(`<${tag}>${content}</${tag}>`),
    directive: `${tag}-src 'sha256-${hash("sha256", content, "base64")}'`,
  };
}

/** A whole page in the app's look. Its policy lets it load nothing and send nothing. */
export function renderPage({ title, subtitle, main, script }: PageContent): Page {
  const style = inline("style", STYLE);
  const scripts = script ? [inline("script", script)] : [];
  const policy = [
    "default-src 'none'",
    "img-src data:",
    ...[style, ...scripts].map(({ directive }) => directive),
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ];
  const { source: body } = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <meta property="og:title" content="${title}" />
        <meta name="description" property="og:description" content="${subtitle}" />
        <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(MARK.source)}" />
        ${style.element}
      </head>
      <body>
        <header>
          ${MARK}
          <h1>${title}</h1>
          <p class="muted">${subtitle}</p>
        </header>
        <main>${main}</main>
        ${scripts.map(({ element }) => element)}
      </body>
    </html>`;
  const headers = {
    "content-type": "text/html; charset=utf-8",
    "content-security-policy": policy.join("; "),
    "referrer-policy": "no-referrer",
    "x-content-type-options": "nosniff",
  };
  return { headers, body };
}
