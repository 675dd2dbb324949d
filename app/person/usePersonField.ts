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
  // The missing-name error shows on First name, so typing a last name must clear it.
  const rules = name === "lastName" ? { deps: "firstName" as const } : undefined;
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController<PersonText, Name>({ name, rules });
  return { value, onChange, ref, error: fieldState.error?.message };
}
