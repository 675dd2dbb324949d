import { useState, type ReactElement } from "react";

import { useAccount, useDevice } from "@/hooks/useServices";
import type { ShareField } from "@/protocol/card";
import { fieldsInWords } from "@/utils/card/describe";

import { CodeNameDialog } from "./CodeNameDialog";

interface Props {
  /** The fields that start switched on. */
  shared: ShareField[];
  onMade: (codeId: string) => Promise<void>;
  onClose: () => void;
}

export function NewCodeDialog({ shared, onMade, onClose }: Props): ReactElement {
  const { codes } = useAccount();
  // One id for every try, so that a try whose reply was lost leaves no second code.
  const [id] = useState(useDevice().newId);
  const message =
    shared.length > 0
      ? `It will share your ${fieldsInWords(["displayName", ...shared])}.`
      : "Each code has its own switches, so each circle of people gets only what you pick for it.";
  return (
    <CodeNameDialog
      title="New code"
      message={message}
      confirmLabel="Make code"
      save={(name) => codes.create(id, name, shared).then(() => onMade(id))}
      onClose={onClose}
    />
  );
}
