import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Dialog, IconButton, Menu, showToast, type MenuItem } from "@/components";
import { SPACE } from "@/constants/theme";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useAccount } from "@/hooks/useServices";
import type { Person } from "@/protocol/person";
import { fullName } from "@/utils/people/fields";

interface Props {
  person: Person;
  onDeleting: (person: Person) => void;
}

/** The actions on a person that are seldom needed. */
export function PersonMenu({ person, onDeleting }: Props): ReactElement {
  const navigation = useNavigation();
  const { book } = useAccount();
  const [isOpen, setOpen] = useState(false);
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

  const items: MenuItem[] = [
    {
      label: "Combine with…",
      description: "Another entry for the same person",
      icon: "git-merge-outline",
      onPress: () => navigation.navigate("CombineWith", { personId: person.id }),
    },
    { label: "Delete", icon: "trash-outline", destructive: true, onPress: remove.ask },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More"
        onPress={() => setOpen(true)}
        style={styles.button}
      />
      <Menu visible={isOpen} title="This entry" items={items} onClose={() => setOpen(false)} />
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

const styles = StyleSheet.create({
  button: { marginHorizontal: -SPACE.sm },
});
