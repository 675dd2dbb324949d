import { useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { useAccount, useDevice } from "@/hooks/useServices";
import type { PersonFields } from "@/protocol/person";
import type { Account } from "@/services/session/account";
import { combinePeople } from "@/utils/combine/combine";
import { applyEdits } from "@/utils/people/edits";
import { blankPerson, fullName } from "@/utils/people/fields";

import type { ScreenProps, StackRoutes } from "../navigation/routes";
import { PersonForm, type EditJob } from "./components/PersonForm";
import { PersonMissing } from "./components/PersonMissing";

type Params = NonNullable<StackRoutes["PersonEdit"]>;

function addingJob({ book, exchange }: Account, { failedScanId, howMet = "" }: Params): EditJob {
  const scan = exchange.store.getState().scans.find(({ id }) => id === failedScanId);
  return {
    title: "Add person",
    subtitle: "A name is all it takes",
    start: { ...blankPerson("manual"), howMet: scan?.howMet ?? howMet, metDate: scan?.metDate },
    async save(fields: PersonFields): Promise<string> {
      const id = await book.add(fields);
      // The person is saved. If the scan's notice stays, it can still be dismissed in Book.
      if (scan) await exchange.dismiss(scan.id).catch(() => undefined);
      return id;
    },
  };
}

function editingJob({ book }: Account, params: Params, languageTag: string): EditJob | undefined {
  const person = book.get(params.personId ?? "");
  if (!person) return undefined;
  const other = book.get(params.combineWithId ?? "");
  const start = other ? combinePeople(person, other, languageTag) : person;
  return {
    title: other ? "Combine entries" : "Edit person",
    subtitle: other ? "Saving makes the two into one" : fullName(person),
    start,
    async save(fields: PersonFields): Promise<string> {
      // The second entry goes with this write, so what a sync has since brought it comes along.
      const latest = other && book.get(other.id);
      const edited = latest
        ? applyEdits(start, fields, combinePeople(person, latest, languageTag))
        : fields;
      await book.edit(person, edited, other?.id);
      return person.id;
    },
  };
}

function Editor(params: Params): ReactElement {
  const account = useAccount();
  const { languageTag } = useDevice().locale;
  // Read once: a sync must not rewrite the form under the user's hands.
  const [job] = useState(() =>
    params.personId ? editingJob(account, params, languageTag) : addingJob(account, params),
  );
  return job ? <PersonForm job={job} focusHowMet={params.focusHowMet} /> : <PersonMissing />;
}

export function PersonEditScreen({ route }: ScreenProps<"PersonEdit">): ReactElement {
  const loaded = useStore(useAccount().book.store, (state) => state.loaded);
  return loaded || !route.params?.personId ? <Editor {...route.params} /> : <PersonMissing />;
}
