import type { ReactElement } from "react";

import { Icon } from "./Icon";
import { Row, type RowProps } from "./Row";

const MARKS = {
  checkbox: { on: "checkbox", off: "square-outline" },
  radio: { on: "radio-button-on", off: "radio-button-off" },
} as const;

interface Props extends Omit<RowProps, "icon" | "leading" | "role" | "aria-checked"> {
  role: keyof typeof MARKS;
  checked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, checked, ...row }: Props): ReactElement {
  const { on, off } = MARKS[role];
  const mark = <Icon name={checked ? on : off} size={26} color={checked ? "primary" : "muted"} />;
  return <Row role={role} aria-checked={checked} leading={mark} {...row} />;
}
