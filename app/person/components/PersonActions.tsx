import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button, Dialog, ErrorNotice, Notice, showToast } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useAccount, useDevice } from "@/hooks/useServices";
import { CODE_INVALID_MESSAGE } from "@/protocol/card";
import type { Person } from "@/protocol/person";
import { fullName } from "@/utils/people/fields";
import { formatCount } from "@/utils/text/count";

export function RefreshFromCard({ personId }: { personId: string }): ReactElement {
  const { exchange } = useAccount();
  const { languageTag } = useDevice().locale;
  const refresh = useAction(async () => {
    const { length } = await exchange.refresh(personId);
    const details = formatCount(length, "detail", languageTag);
    showToast(length === 0 ? "Already up to date." : `Updated ${details} from their card.`);
  });

  return (
    <>
      {refresh.error === CODE_INVALID_MESSAGE ? (
        <Notice
          tone="warning"
          message={`${refresh.error} Scan their new one to get their latest details.`}
        />
      ) : (
        <ErrorNotice message={refresh.error} />
      )}
      <Button
        variant="secondary"
        icon="refresh-outline"
        label="Refresh from card"
        busy={refresh.busy}
        onPress={refresh.run}
      />
    </>
  );
}

interface DeletePersonProps {
  person: Person;
  onDeleting: (person: Person) => void;
}

export function DeletePerson({ person, onDeleting }: DeletePersonProps): ReactElement {
  const navigation = useNavigation();
  const { book } = useAccount();
  const name = fullName(person);

  const remove = useConfirmation(
    async () => {
      onDeleting(person);
      await book.remove([person.id]);
      navigation.goBack();
      showToast(`Deleted ${name}.`);
    },
    { leavesScreen: true },
  );

  return (
    <>
      <Button variant="dangerSecondary" icon="trash-outline" label="Delete" onPress={remove.ask} />
      <Dialog
        destructive
        title={`Delete ${name}?`}
        message="They will be removed from your book on all your phones, along with your notes. This can't be undone."
        confirmLabel="Delete"
        {...remove.dialog}
      />
    </>
  );
}
