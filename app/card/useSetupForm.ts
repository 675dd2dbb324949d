import { useRef, useState } from "react";
import type { TextInput } from "react-native";

import { useAccount, useDevice } from "@/hooks/useServices";
import {
  CARD_FIELDS,
  handleField,
  SHARE_FIELDS,
  type CardField,
  type CardValues,
  type ShareField,
} from "@/protocol/card";
import { HANDLE_PLATFORMS, type HandlePlatform } from "@/protocol/handle";
import { isHandleField } from "@/utils/card/describe";
import {
  draftOf,
  fieldOfDraft,
  isBlank,
  readDraft,
  type ValueDraft,
} from "@/utils/card/valueDraft";
import { messageOf } from "@/utils/errors";
import { isSame } from "@/utils/same";

const FIRST_HANDLE = handleField(HANDLE_PLATFORMS[0]);

/** A value's box and its switch. */
export interface SetupLine {
  draft: ValueDraft;
  on: boolean;
  error?: string;
}

interface SetupForm {
  lines: SetupLine[];
  isTouched: boolean;
  /** The fields that are filled in and switched on. */
  shared: ShareField[];
  freePlatforms: HandlePlatform[];
  change: (index: number, change: Partial<SetupLine>) => void;
  add: (field: CardField) => void;
  setBox: (index: number, box: TextInput | null) => void;
  focus: (index: number) => void;
  /** Gives the values, or shows each error beside its box and gives nothing. */
  read: () => CardValues | undefined;
}

export function useSetupForm(): SetupForm {
  const { card } = useAccount();
  const { locale, clock } = useDevice();
  const lineOf = (field: CardField): SetupLine => ({
    draft: draftOf(card.values, field, locale.languageTag),
    on: false,
  });
  const [firstLines] = useState(() =>
    CARD_FIELDS.filter(
      (field) => !isHandleField(field) || field === FIRST_HANDLE || card.values[field],
    ).map(lineOf),
  );
  const [lines, setLines] = useState(firstLines);
  const boxes = useRef<(TextInput | null)[]>([]);
  const focus = (index: number): void => boxes.current[index]?.focus();
  const lineFor = (field: CardField): SetupLine | undefined =>
    lines.find(({ draft }) => fieldOfDraft(draft) === field);

  function read(): CardValues | undefined {
    const values: CardValues = {};
    const checked = lines.map(({ draft, on }): SetupLine => {
      try {
        if (draft.kind === "displayName" || !isBlank(draft))
          Object.assign(values, readDraft(draft, locale.region, clock.now()));
        return { draft, on };
      } catch (error) {
        return { draft, on, error: messageOf(error) };
      }
    });
    setLines(checked);
    const firstWrong = checked.findIndex(({ error }) => error);
    focus(firstWrong);
    return firstWrong < 0 ? values : undefined;
  }

  return {
    lines,
    isTouched: !isSame(lines, firstLines),
    shared: SHARE_FIELDS.filter((field) => {
      const line = lineFor(field);
      return line?.on && !isBlank(line.draft);
    }),
    freePlatforms: HANDLE_PLATFORMS.filter((platform) => !lineFor(handleField(platform))),
    change: (index, change) =>
      setLines((all) => all.map((line, at) => (at === index ? { ...line, ...change } : line))),
    add: (field) => setLines([...lines, lineOf(field)]),
    setBox: (index, box) => void (boxes.current[index] = box),
    focus,
    read,
  };
}
