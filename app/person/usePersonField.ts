import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type RefCallBack,
} from "react-hook-form";

import type { PersonText } from "@/utils/forms/personText";

interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  /** Lets the form put the cursor in the first field that is wrong. */
  ref: RefCallBack;
}

/** One field of the person form, as the props that the shared fields take. */
export function usePersonField<Name extends FieldPath<PersonText>>(
  name: Name,
): BoundField<FieldPathValue<PersonText, Name>> {
  // The call for a name stands at the first name, and a last name answers it too.
  const rules = name === "lastName" ? { deps: "firstName" as const } : undefined;
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController<PersonText, Name>({ name, rules });
  return { value, onChange, ref, error: fieldState.error?.message };
}
