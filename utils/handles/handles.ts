import { z } from "zod";

import { SOCIAL_PLATFORMS } from "@/constants/socialPlatforms";
import {
  HANDLE_PLATFORMS,
  handleSchema,
  webLinkSchema,
  type Handle,
  type HandlePlatform,
} from "@/protocol/handle";
import { TEXT_LIMITS } from "@/protocol/limits";
import { cleanText } from "@/protocol/text";
import { parseInput, UserError } from "@/utils/errors";
import { withoutInvisibles } from "@/utils/text/invisible";

import { isSiteName, linkIn, readLink, type WebLink } from "./webLink";

type KnownPlatform = Exclude<HandlePlatform, "other">;

const KNOWN_PLATFORMS = HANDLE_PLATFORMS.filter((platform) => platform !== "other");
const PLATFORMS_BY_DOMAIN = new Map<string, KnownPlatform>(
  KNOWN_PLATFORMS.flatMap((platform) =>
    SOCIAL_PLATFORMS[platform].hosts.map((domain) => [domain, platform] as const),
  ),
);
// An import checks thousands of handles. Compiled at its first use, so that a launch doesn't pay.
const compiledHandleSchema = z.lazy(() => z.compile(handleSchema));
const LEADING_AT = /^[@＠\s]+/;
const GAP_AFTER_HOST = /(\.com\/) /i;
const LABEL = /^([a-z]+)[:：](?!\/)/i;
const NOT_LETTER_OR_DIGIT = /[^\p{L}\p{M}\p{N}]/gu;
// Any other word before a colon is a label, as in "discord:ana".
const OTHER_SCHEME = /^[\w+.-]+:\/\/|^(?:javascript|data|tel|sms|mailto):\S/i;
const COULD_BE_SITE = /^(?:[\p{L}\p{N}-]+\.)+\p{L}{2,}$/u;
// Other subdomains, such as help.instagram.com, have pages and no profiles.
const PROFILE_HOST =
  /^(?:(?:www|web|m|mobile|mbasic|touch|story|[a-z]{2}(?:-[a-z]{2})?)\.)?[^.]+\.[^.]+$/;

function platformOf({ host }: WebLink): KnownPlatform | undefined {
  const domainStart = host.lastIndexOf(".", host.lastIndexOf(".") - 1) + 1;
  return PLATFORMS_BY_DOMAIN.get(host.slice(domainStart));
}

function strayCharacter(platform: KnownPlatform, username: string): string | undefined {
  const { marks } = SOCIAL_PLATFORMS[platform];
  return username.match(NOT_LETTER_OR_DIGIT)?.find((mark) => !marks.includes(mark));
}

function usernameIn({ host, path, query }: WebLink, platform: KnownPlatform): string | undefined {
  if (!PROFILE_HOST.test(host)) return undefined;
  if (platform === "facebook" && path === "/profile.php") return /[?&]id=(\d+)/.exec(query)?.[1];
  const { profilePath, sitePages } = SOCIAL_PLATFORMS[platform];
  const username = profilePath.exec(path)?.[1];
  if (!username || username.length > TEXT_LIMITS.username) return undefined;
  return sitePages?.test(username) || strayCharacter(platform, username) ? undefined : username;
}

/** A link that names no user is kept whole, under a readable form of itself. */
function handleOf(link: WebLink, platform: KnownPlatform): Handle {
  const username = usernameIn(link, platform);
  return username ? { platform, username } : otherHandleOf(link);
}

function otherHandleOf({ host, path, url }: WebLink): Handle {
  const readable = cleanText(`${host}${path}`).replace(/^www\.|\/$/g, "");
  const username = Array.from(readable).slice(0, TEXT_LIMITS.username).join("");
  return { platform: "other", username, url };
}

/** The handle in a link to a platform that we know. Its short links become "other". */
export function handleFromLink(url: string): Handle | undefined {
  const link = readLink(cleanText(url));
  const platform = link && platformOf(link);
  return platform && link.path.length > 1 ? handleOf(link, platform) : undefined;
}

/** Any web link as an "other" handle. */
export function otherHandleFromLink(url: string): Handle | undefined {
  const link = readLink(cleanText(url));
  return link && otherHandleOf(link);
}

function parseLink(platform: HandlePlatform, text: string): Handle {
  const link = readLink(text);
  if (!link) {
    parseInput(webLinkSchema, text);
    throw new UserError("This link is not complete. Copy it again.");
  }
  if (platform === "other") return otherHandleOf(link);
  const { name } = SOCIAL_PLATFORMS[platform];
  const linked = platformOf(link);
  if (!linked) throw new UserError(`This link doesn't lead to ${name}. Choose Other to keep it.`);
  if (linked !== platform) {
    throw new UserError(`This link leads to ${SOCIAL_PLATFORMS[linked].name}, not ${name}.`);
  }
  if (link.path.length <= 1) throw new UserError("This link has no username in it.");
  return handleOf(link, platform);
}

function parseOther(text: string): Handle {
  if (isSiteName(text) || OTHER_SCHEME.test(text)) return parseLink("other", text);
  return parseInput(compiledHandleSchema, {
    platform: "other",
    username: text.replace(LEADING_AT, ""),
  });
}

/** Also takes the name after the platform's label, or in the end of a link: "in/ana-ruiz". */
function parseUsername(platform: KnownPlatform, text: string): Handle {
  const { name, labels, hosts } = SOCIAL_PLATFORMS[platform];
  const ownLabels: string[] = [...labels, "username"];
  const typed = text
    .replaceAll(" ", "")
    .replace(LABEL, (whole, label: string) =>
      ownLabels.includes(label.toLowerCase()) ? "" : whole,
    )
    .replace(LEADING_AT, "");
  const link = typed.includes("/") && readLink(`${hosts[0]}/${typed.replace(/^\//, "")}`);
  const username = (link && usernameIn(link, platform)) || typed;

  const stray = strayCharacter(platform, username);
  if (stray) throw new UserError(`${name} usernames can't contain “${stray}”.`);
  // In a link, a name made of dots would mean another page.
  return parseInput(compiledHandleSchema, { platform, username: username.replace(/^\.+$/, "") });
}

/** Reads a name, an @name or text with a link in it. A platform's short link becomes "other". */
export function parseHandle(platform: HandlePlatform, text: string): Handle {
  const words = cleanText(withoutInvisibles(text)).replace(/\s+/g, " ");
  const link = linkIn(
    platform === "other" ? words : words.replace(LEADING_AT, "").replace(GAP_AFTER_HOST, "$1"),
  );
  if (link) return parseLink(platform, link);
  return platform === "other" ? parseOther(words) : parseUsername(platform, words);
}

/** An https address opens the platform's app if it is installed, and otherwise the browser. */
export function profileLink({ platform, username, url }: Handle): string | undefined {
  if (platform === "other") return webLinkSchema.safeParse(url).data;
  return SOCIAL_PLATFORMS[platform].profile.replace("NAME", encodeURIComponent(username));
}

/** What tapping the handle that is being typed will do, where that needs saying. */
export function handleHint(platform: HandlePlatform, text: string): string | undefined {
  try {
    const handle = parseHandle(platform, text);
    const link = readLink(profileLink(handle) ?? "");
    if (link) return `Opens ${otherHandleOf(link).username}`;
    return COULD_BE_SITE.test(handle.username) ? "For a website, start with https://" : undefined;
  } catch {
    // Saving says what is wrong with it.
    return undefined;
  }
}

export function formatHandle({ platform, username }: Handle): string {
  return SOCIAL_PLATFORMS[platform].prefix + username;
}

/** Equal for two handles that lead to the same profile. */
export function handleKey({ platform, username, url }: Handle): string {
  return `${platform}:${(platform === "other" && url) || username.toLowerCase()}`;
}
