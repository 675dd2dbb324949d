import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { useOpenForm } from "@/hooks/useOpenForm";

import { Dialog } from "./Dialog";

interface Props {
  /** Whether the screen holds anything that leaving would lose. */
  unsaved: boolean;
}

/** Asks before its screen is closed by any means, the system's back gesture included. */
export function LeaveQuestion({ unsaved }: Props): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  // A form that was edited counts as open until its screen closes, which covers the save too.
  const [wasEdited, setEdited] = useState(false);
  if (unsaved && !wasEdited) setEdited(true);
  useOpenForm(wasEdited);

  usePreventRemove(unsaved, ({ data }) => {
    Keyboard.dismiss();
    setLeaving(data.action);
  });

  function discard(): void {
    setLeaving(undefined);
    if (leaving) navigation.dispatch(leaving);
  }

  return (
    <Dialog
      destructive
      visible={leaving !== undefined}
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discard}
      onCancel={() => setLeaving(undefined)}
    />
  );
}
