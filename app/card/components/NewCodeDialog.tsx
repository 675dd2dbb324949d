import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components";
import { useAccount, useDevice } from "@/hooks/useServices";
import { SHARE_FIELDS, type ShareField } from "@/protocol/card";
import { switchesOn } from "@/protocol/sharing";
import { labelOf } from "@/utils/card/describe";

import { CodeNameDialog } from "./CodeNameDialog";
import { ShareSwitch } from "./ShareSwitch";

interface Props {
  /** The fields that start switched on. */
  initialShared?: ShareField[];
  onMade: (codeId: string) => Promise<void>;
  onClose: () => void;
}

/** Takes a code's name and switches before it is made, so no phone can show it in between. */
export function NewCodeDialog({ initialShared = [], onMade, onClose }: Props): ReactElement {
  const { card, codes } = useAccount();
  // One id for every try, so that a try whose reply was lost leaves no second code.
  const [id] = useState(useDevice().newId);
  const [switches, setSwitches] = useState(switchesOn(initialShared));
  const fields = SHARE_FIELDS.filter((field) => card.values[field]);
  const shared = fields.filter((field) => switches[field]);
  return (
    <CodeNameDialog
      title="New code"
      message="It shares your name, and only what you switch on for it."
      confirmLabel="Make code"
      save={(name) => codes.create(id, name, shared).then(() => onMade(id))}
      onClose={onClose}
    >
      <View>
        {fields.map((field) => (
          <View key={field} style={styles.row}>
            <Text aria-hidden style={styles.label}>
              {labelOf(field).name}
            </Text>
            <ShareSwitch
              field={field}
              on={!!switches[field]}
              onChange={(on) => setSwitches((all) => ({ ...all, [field]: on }))}
            />
          </View>
        ))}
      </View>
    </CodeNameDialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  label: { flex: 1 },
});
