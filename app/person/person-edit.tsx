import { useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { useAccount } from "@/hooks/useServices";
import type { Person } from "@/protocol/person";
import type { Account } from "@/services/session/account";
import { combinePeople } from "@/utils/combine/combine";
import { blankPerson, fullName } from "@/utils/people/fields";

import type { ScreenProps, StackRoutes } from "../navigation/routes";
import { PersonForm, type EditJob } from "./components/PersonForm";
import { PersonMissing } from "./components/PersonMissing";

type Params = NonNullable<StackRoutes["PersonEdit"]>;

function addingJob({ exchange: { occasion } }: Account): EditJob {
  return {
    title: "Add person",
    subtitle: "A name is all it takes",
    focus: "firstName",
    start: occasion.fillIn(blankPerson("manual")),
    save: (fields) => occasion.addPerson(fields),
  };
}

function editingJob({ book }: Account, person: Person, focusHowMet?: boolean): EditJob {
  return {
    title: "Edit person",
    subtitle: fullName(person),
    focus: focusHowMet ? "howMet" : undefined,
    start: person,
    save: (fields) => book.edit(person, fields).then(() => person.id),
  };
}

function combiningJob({ book }: Account, kept: Person, other: Person): EditJob {
  return {
    title: "Combine entries",
    subtitle: "Saving makes the two into one",
    notice: `The details of ${fullName(other)} are added below. Any that differ are in Notes.`,
    start: combinePeople(kept, other),
    save: (fields) => book.combine(kept, other, fields).then(() => kept.id),
  };
}

function jobFor(account: Account, params: Params): EditJob | undefined {
  if (!params.personId) return addingJob(account);
  const person = account.book.get(params.personId);
  if (!person) return undefined;
  const other = account.book.get(params.combineWithId ?? "");
  return other
    ? combiningJob(account, person, other)
    : editingJob(account, person, params.focusHowMet);
}

function Editor(params: Params): ReactElement {
  const account = useAccount();
  // Read once: a sync must not rewrite the form under the user's hands.
  const [job] = useState(() => jobFor(account, params));
  return job ? <PersonForm job={job} /> : <PersonMissing />;
}

export function PersonEditScreen({ route }: ScreenProps<"PersonEdit">): ReactElement {
  const loaded = useStore(useAccount().book.store, (state) => state.loaded);
  return loaded || !route.params?.personId ? <Editor {...route.params} /> : <PersonMissing />;
}
