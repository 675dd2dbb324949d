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

import { readLink, type WebLink } from "./webLink";

type KnownPlatform = Exclude<HandlePlatform, "other">;

const KNOWN_PLATFORMS = HANDLE_PLATFORMS.filter((platform) => platform !== "other");
const BLANKS = /[\s\p{Cf}]/gu;
const LEADING_AT = /^[@＠]+/;
const NOT_LETTER_OR_DIGIT = /[^\p{L}\p{M}\p{N}]/gu;
// A dot alone makes no link: "ana.ruiz" is a username.
const MEANT_AS_LINK = /^[a-z][a-z\d+.-]*:|^www\..+\.|\//i;

function platformOf({ host }: WebLink): KnownPlatform | undefined {
  return KNOWN_PLATFORMS.find((platform) =>
    SOCIAL_PLATFORMS[platform].hosts.some((known) => `.${host}`.endsWith(`.${known}`)),
  );
}

function strayCharacter(platform: KnownPlatform, username: string): string | undefined {
  const { marks } = SOCIAL_PLATFORMS[platform];
  return username.match(NOT_LETTER_OR_DIGIT)?.find((mark) => !marks.includes(mark));
}

function usernameIn({ path, query }: WebLink, platform: KnownPlatform): string | undefined {
  if (platform === "facebook" && path === "/profile.php") return /[?&]id=(\d+)/.exec(query)?.[1];
  const { profilePath, sitePages } = SOCIAL_PLATFORMS[platform];
  const username = profilePath.exec(path)?.[1];
  if (!username || username.length > TEXT_LIMITS.username) return undefined;
  return sitePages?.test(username) || strayCharacter(platform, username) ? undefined : username;
}

/** A link that names no user is kept whole, under a readable form of itself. */
function handleOf(link: WebLink): Handle {
  const platform = platformOf(link);
  const username = platform && usernameIn(link, platform);
  if (platform && username) return { platform, username };
  return otherHandleOf(link);
}

function otherHandleOf({ host, path, url }: WebLink): Handle {
  const readable = cleanText(`${host}${path}`).replace(/^www\.|\/$/g, "");
  const username = Array.from(readable).slice(0, TEXT_LIMITS.username).join("");
  return { platform: "other", username, url };
}

/** The handle in a link to a platform that we know. Its short links become "other". */
export function handleFromLink(url: string): Handle | undefined {
  const link = readLink(cleanText(url));
  return link && platformOf(link) && link.path.length > 1 ? handleOf(link) : undefined;
}

function parseLink(platform: HandlePlatform, text: string): Handle {
  const link = readLink(text);
  if (platform === "other") {
    if (link) return otherHandleOf(link);
    parseInput(webLinkSchema, text);
    throw new UserError("This link is not complete. Copy it again.");
  }
  const { name } = SOCIAL_PLATFORMS[platform];
  const linked = link && platformOf(link);
  if (!linked) throw new UserError(`This link doesn't lead to ${name}. Choose Other to keep it.`);
  if (linked !== platform) {
    throw new UserError(`This link leads to ${SOCIAL_PLATFORMS[linked].name}, not ${name}.`);
  }
  if (link.path.length <= 1) throw new UserError("This link has no username in it.");
  return handleOf(link);
}

/** Reads a name, an @name or a pasted link. A platform's short link comes back as "other". */
export function parseHandle(platform: HandlePlatform, text: string): Handle {
  const username = cleanText(text).replace(BLANKS, "").replace(LEADING_AT, "");
  if (MEANT_AS_LINK.test(username)) return parseLink(platform, username);

  const stray = platform !== "other" && strayCharacter(platform, username);
  if (stray) {
    throw new UserError(`${SOCIAL_PLATFORMS[platform].name} usernames can't contain “${stray}”.`);
  }
  // In a link, a name made of dots would mean another page.
  return parseInput(handleSchema, { platform, username: username.replace(/^\.+$/, "") });
}

/** An https address opens the platform's app if it is installed, and otherwise the browser. */
export function profileLink({ platform, username, url }: Handle): string | undefined {
  if (platform === "other") return webLinkSchema.safeParse(url).data;
  return SOCIAL_PLATFORMS[platform].profile.replace("NAME", encodeURIComponent(username));
}

export function formatHandle({ platform, username }: Handle): string {
  return SOCIAL_PLATFORMS[platform].prefix + username;
}

/** Equal for two handles that lead to the same profile. */
export function handleKey({ platform, username, url }: Handle): string {
  return `${platform}:${(platform === "other" && url) || username.toLowerCase()}`;
}
