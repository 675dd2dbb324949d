import type { ReactElement, Ref } from "react";
import { StyleSheet, View, type TextInput } from "react-native";

import { SOCIAL_PLATFORMS } from "@/constants/socialPlatforms";
import { SPACE } from "@/constants/theme";
import { HANDLE_PLATFORMS, type HandlePlatform } from "@/protocol/handle";
import type { HandleText } from "@/utils/forms/contactText";
import { handleFromLink, handleHint } from "@/utils/handles/handles";
import { linkIn } from "@/utils/handles/webLink";

import { Text } from "../Text";
import { useIsCramped } from "../useIsCramped";
import { FieldError } from "./FieldError";
import { Input, KEYPADS } from "./Input";
import { Select } from "./Select";

interface Props {
  /** What a screen reader calls it. */
  label: string;
  value: HandleText;
  onChange: (value: HandleText) => void;
  /** The platforms that can be picked. */
  platforms?: readonly HandlePlatform[];
  error?: string;
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
  ref?: Ref<TextInput>;
}

export function HandleField({
  label,
  value,
  onChange,
  platforms = HANDLE_PLATFORMS,
  error,
  ...input
}: Props): ReactElement {
  const isCramped = useIsCramped();
  const options = platforms.map((platform) => {
    const { name, icon } = SOCIAL_PLATFORMS[platform];
    return { value: platform, label: name, icon };
  });

  const hint = error ? undefined : handleHint(value.platform, value.text);

  function changeText(text: string): void {
    // A pasted profile link picks its own platform.
    const linked = handleFromLink(linkIn(text) ?? "")?.platform;
    const follows = linked && linked !== "other" && platforms.includes(linked);
    onChange({ platform: follows ? linked : value.platform, text });
  }

  return (
    <View>
      <View style={styles.parts}>
        <Select
          label={`${label}, platform`}
          title="Platform"
          options={options}
          value={value.platform}
          onChange={(platform) => onChange({ ...value, platform })}
        />
        <Input
          aria-label={label}
          placeholder={isCramped ? "Username" : "Username or link"}
          invalid={!!error}
          value={value.text}
          onChangeText={changeText}
          style={styles.text}
          {...KEYPADS.link}
          {...input}
        />
      </View>
      {hint && (
        <Text variant="secondary" color="muted" style={styles.hint}>
          {hint}
        </Text>
      )}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: "row", gap: SPACE.sm },
  text: { flex: 1 },
  hint: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs },
});
