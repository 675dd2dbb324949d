import type { ReactElement } from "react";

import { Switch } from "@/components";
import type { ShareField } from "@/protocol/card";
import { fieldsInWords } from "@/utils/card/describe";

interface Props {
  field: ShareField;
  on: boolean;
  /** A field with no value shows as off, and can't be switched on. */
  isEmpty?: boolean;
  onChange: (on: boolean) => void;
}

export function ShareSwitch({ field, on, isEmpty, onChange }: Props): ReactElement {
  const label = `Share ${fieldsInWords([field])}`;
  return <Switch label={label} value={on && !isEmpty} disabled={isEmpty} onChange={onChange} />;
}
