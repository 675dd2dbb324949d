import type { ReactElement } from "react";

import { Field, KEYPADS, type FieldProps } from "@/components";
import { checkName } from "@/services/exchange/bookEntry";

import { errorIn } from "../errorIn";

interface Props extends Pick<FieldProps, "autoFocus" | "onChangeText"> {
  value: string;
  optional?: boolean;
}

export function isValidName(name: string): boolean {
  return errorIn(name, checkName) === undefined;
}

export function NameField({ optional, ...field }: Props): ReactElement {
  return (
    <Field
      label={optional ? "Their name (optional)" : "Their name"}
      returnKeyType="done"
      error={errorIn(field.value, checkName)}
      {...KEYPADS.name}
      {...field}
    />
  );
}
