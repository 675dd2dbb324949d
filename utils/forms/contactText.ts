import { z } from "zod";

import type { Handle, HandlePlatform } from "@/protocol/handle";
import type { PhoneEntry } from "@/protocol/person";
import { cleanText, emailSchema, phoneNumberSchema } from "@/protocol/text";

import { parseInput, UserError } from "../errors";
import { parseHandle } from "../handles/handles";
import { couldBePhone, parsePhone } from "../phones/phones";
import { withoutInvisibles } from "../text/invisible";

// The Hangul fillers and the empty Braille cell, which are pasted to get a name that looks empty.
const BLANK_LETTERS = /[\u115f\u1160\u3164\uffa0\u2800]/g;
const ADDRESS_AFTER_NAME = /^[^<>]*<([^<>]+)>$/;
// An import checks thousands of addresses. Compiled at its first use, so that a launch doesn't pay.
const compiledEmailSchema = z.lazy(() => z.compile(emailSchema));

/** A handle as its field holds it. The text is a name, an @name or a link. */
export interface HandleText {
  platform: HandlePlatform;
  text: string;
}

/** Trims typed text. Text of which nothing can be seen is as good as none. */
export function visibleText(text: string): string {
  return withoutInvisibles(text).replace(BLANK_LETTERS, "").trim() ? cleanText(text) : "";
}

/** Trims typed text and checks it against one of the protocol's rules. */
export function readText(schema: z.ZodType<string>, text: string): string {
  return parseInput(schema, visibleText(text));
}

/** A name or a place, with single spaces between its words. */
export function readWords(text: string): string {
  return visibleText(text).replace(/\s{2,}/g, " ");
}

export function readPhone(text: string, region: string | undefined): Omit<PhoneEntry, "label"> {
  const written = readText(phoneNumberSchema, text);
  if (!couldBePhone(written)) throw new UserError("A phone number needs digits.");
  return parsePhone(written, region);
}

/** Also takes an address as mail apps copy it: "Ana <ana@example.com>", or a mailto: link. */
export function readEmail(text: string): string {
  const address = withoutInvisibles(text)
    .trim()
    .replace(ADDRESS_AFTER_NAME, "$1")
    .replace(/^mailto:/i, "");
  return readText(compiledEmailSchema, address);
}

export function handleText({ platform, username, url }: Handle): HandleText {
  return { platform, text: (platform === "other" && url) || username };
}

export function readHandle({ platform, text }: HandleText): Handle {
  return parseHandle(platform, cleanText(text));
}
