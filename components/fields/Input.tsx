import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { RADIUS, SPACE, TYPE_SCALE } from "@/constants/theme";
import { SchemeContext } from "@/context/SchemeContext";
import { usePalette } from "@/hooks/usePalette";

import { useIsOverlayShown } from "../Overlay";

/** The keypad and the typing aids for each kind of value. Spread one on a field. */
export const KEYPADS = {
  name: { autoCapitalize: "words", autoCorrect: false },
  email: { inputMode: "email", autoCapitalize: "none", autoCorrect: false },
  phone: { inputMode: "tel" },
  number: { inputMode: "numeric" },
  link: { inputMode: "url", autoCapitalize: "none", autoCorrect: false },
} as const satisfies Record<string, TextInputProps>;

export const INPUT_BOX = {
  minHeight: 48,
  padding: SPACE.md,
  borderWidth: 1,
  borderRadius: RADIUS.control,
} as const;

const LINE_BREAKS = /[\r\n\u2028\u2029]+/g;

/** An input takes no `maxLength`, which would cut pasted text short without a word. */
export interface InputProps extends Omit<TextInputProps, "maxLength"> {
  "aria-label": string;
  invalid?: boolean;
  /** Holds one line of text, which wraps in a box that grows with it. */
  wraps?: boolean;
  ref?: Ref<TextInput>;
}

function wrapping({ onChangeText }: TextInputProps): TextInputProps {
  return {
    multiline: true,
    // Makes the return key submit, as in a box of one line.
    blurOnSubmit: true,
    onChangeText: (text) => onChangeText?.(text.replace(LINE_BREAKS, " ")),
  };
}

/** The bare box of a field. */
export function Input({
  invalid,
  wraps,
  style,
  onFocus,
  onBlur,
  autoFocus,
  ref,
  ...rest
}: InputProps): ReactElement {
  const palette = usePalette();
  const scheme = useContext(SchemeContext);
  const [focused, setFocused] = useState(false);
  const restingEdge = focused ? palette.primary : palette.border;
  const edge = invalid ? palette.danger : restingEdge;

  const box = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => box.current, []);
  // On Android a modal can't take focus until it is shown, so `autoFocus` opens no keyboard.
  const isOverlayShown = useIsOverlayShown();
  useEffect(() => {
    if (autoFocus && isOverlayShown) box.current?.focus();
  }, [autoFocus, isOverlayShown]);

  return (
    <TextInput
      ref={box}
      autoFocus={autoFocus && isOverlayShown === undefined}
      aria-invalid={invalid}
      keyboardAppearance={scheme}
      placeholderTextColor={palette.muted}
      cursorColor={palette.primary}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        { color: palette.text, backgroundColor: palette.card },
        { borderColor: edge, outlineColor: edge, outlineWidth: focused ? 1 : 0 },
        rest.multiline && styles.multiline,
        style,
      ]}
      {...rest}
      {...(wraps && wrapping(rest))}
    />
  );
}

const styles = StyleSheet.create({
  // A line height would push the text off centre on iOS.
  input: {
    ...INPUT_BOX,
    minWidth: 0,
    fontFamily: TYPE_SCALE.body.fontFamily,
    fontSize: TYPE_SCALE.body.fontSize,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 120, textAlignVertical: "top" },
});
