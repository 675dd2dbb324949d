import { useState, type ReactElement } from "react";

import {
  Button,
  ErrorNotice,
  Field,
  LeaveQuestion,
  Notice,
  Screen,
  type FieldProps,
} from "@/components";
import { useAction } from "@/hooks/useAction";
import { useAccount } from "@/hooks/useServices";
import { TEXT_LIMITS } from "@/protocol/limits";
import { OCCASION_IDLE_HOURS, OCCASION_READERS } from "@/services/exchange/occasions";
import { isSame } from "@/utils/same";

import type { ScreenProps } from "../navigation/routes";
import { SendBackRow } from "./components/SendBackRow";
import { errorIn } from "./errorIn";
import { useSwapDraft } from "./useSwapDraft";

type Box = keyof typeof OCCASION_READERS;

const BOXES = Object.keys(OCCASION_READERS) as Box[];

export function OccasionScreen({ navigation }: ScreenProps<"Occasion">): ReactElement {
  const { exchange } = useAccount();
  const [current] = useState(() => exchange.occasion.current());
  const start = {
    howMet: current?.howMet ?? "",
    metPlace: current?.metPlace ?? "",
    tags: current?.tags.join(", ") ?? "",
  };
  const [text, setText] = useState(start);
  const [wasSubmitted, setSubmitted] = useState(false);
  const swap = useSwapDraft(current);

  const errorOf = (box: Box): string | undefined => errorIn(text[box], OCCASION_READERS[box]);
  const bind = (box: Box): Omit<FieldProps, "label"> => ({
    value: text[box],
    error: wasSubmitted || text[box] ? errorOf(box) : undefined,
    returnKeyType: "done",
    onChangeText: (value) => setText({ ...text, [box]: value }),
  });

  const save = useAction(
    async () => {
      await exchange.occasion.start({ ...text, ...swap.choice });
      navigation.goBack();
    },
    { leavesScreen: true },
  );

  function submit(): void {
    setSubmitted(true);
    if (!BOXES.some(errorOf)) void save.run();
  }

  return (
    <Screen
      back
      title="Occasion"
      subtitle="Say once where you are"
      footer={
        <>
          <ErrorNotice message={save.error} />
          <Button label={current ? "Save" : "Start"} busy={save.busy} onPress={submit} />
        </>
      }
    >
      <Field
        autoFocus={!current}
        label="How you're meeting people"
        placeholder="Such as Lisbon design week"
        limit={TEXT_LIMITS.howMet}
        {...bind("howMet")}
      />
      <Field label="Place (optional)" autoCapitalize="words" {...bind("metPlace")} />
      <Field label="Tag (optional)" {...bind("tags")} />
      <SendBackRow swap={swap} />
      <Notice
        message={`This fills in your scans, the cards that you accept and Add person. It ends by itself after ${OCCASION_IDLE_HOURS} hours unused.`}
      />
      <LeaveQuestion unsaved={!isSame(text, start) && !save.busy} />
    </Screen>
  );
}
