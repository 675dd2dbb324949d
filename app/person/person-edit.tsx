import { useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { useAccount } from "@/hooks/useServices";
import type { PersonFields } from "@/protocol/person";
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
    start: occasion.fillIn(blankPerson("manual")),
    save: (fields) => occasion.addPerson(fields),
  };
}

function editingJob({ book }: Account, params: Params): EditJob | undefined {
  const person = book.get(params.personId ?? "");
  if (!person) return undefined;
  const other = book.get(params.combineWithId ?? "");
  const start = other ? combinePeople(person, other) : person;
  return {
    title: other ? "Combine entries" : "Edit person",
    subtitle: other ? "Saving makes the two into one" : fullName(person),
    start,
    async save(fields: PersonFields): Promise<string> {
      await (other ? book.combine(person, other, fields) : book.edit(person, fields));
      return person.id;
    },
  };
}

function Editor(params: Params): ReactElement {
  const account = useAccount();
  // Read once: a sync must not rewrite the form under the user's hands.
  const [job] = useState(() =>
    params.personId ? editingJob(account, params) : addingJob(account),
  );
  return job ? <PersonForm job={job} focusHowMet={params.focusHowMet} /> : <PersonMissing />;
}

export function PersonEditScreen({ route }: ScreenProps<"PersonEdit">): ReactElement {
  const loaded = useStore(useAccount().book.store, (state) => state.loaded);
  return loaded || !route.params?.personId ? <Editor {...route.params} /> : <PersonMissing />;
}
