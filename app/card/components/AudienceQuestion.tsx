import { StackActions, useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { Menu, showToast, useToastedAction, type MenuItem } from "@/components";
import { useCodes, type CodeWithCard } from "@/hooks/useCodes";
import { useAccount } from "@/hooks/useServices";
import { SHARE_FIELDS, type ShareField } from "@/protocol/card";
import { MOST_CODES, TOO_MANY_CODES_MESSAGE } from "@/protocol/codes";
import { fieldsInWords, fieldsOf } from "@/utils/card/describe";
import { isSame } from "@/utils/same";

import { NewCodeDialog } from "./NewCodeDialog";

interface Props {
  code: CodeWithCard;
  /** The field that is to be switched on. The question is open while there is one. */
  field: ShareField | undefined;
  onEveryone: (field: ShareField) => void;
  onClose: () => void;
}

function sharedBy({ shared }: CodeWithCard): ShareField[] {
  return shared ? fieldsOf(shared) : [];
}

/** Asks who gets a field, before it is added to a code that may be in other hands. */
export function AudienceQuestion({ code, field: asked, onEveryone, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const { codes } = useCodes();
  const [isNaming, setNaming] = useState(false);
  // `field` outlasts the question, for the sheet's fade and for the dialog that follows it.
  const [field, setField] = useState<ShareField>("phone");
  if (asked && asked !== field) setField(asked);

  const wanted = SHARE_FIELDS.filter((other) => other === field || sharedBy(code).includes(other));
  const fitting = codes.find(
    (other) =>
      other.id !== code.id && !other.hasEnded && !other.inDoubt && isSame(sharedBy(other), wanted),
  );
  const show = useToastedAction(async (id: string) => {
    await account.codes.choose(id);
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "MyCard" }));
  });

  function otherCode(): MenuItem {
    const item = {
      icon: "qr-code-outline",
      description: `Your ${code.label} stays as it is`,
    } as const;
    if (fitting)
      return { ...item, label: `Only your ${fitting.label}`, onPress: () => show(fitting.id) };
    const isFull = codes.length >= MOST_CODES;
    return {
      ...item,
      label: "Only a new code",
      onPress: () => (isFull ? showToast(TOO_MANY_CODES_MESSAGE, "info") : setNaming(true)),
    };
  }

  const everyone: MenuItem = {
    icon: "people-outline",
    label: "Everyone with this code",
    description: "Also those who scanned it earlier",
    onPress: () => onEveryone(field),
  };
  return (
    <>
      <Menu
        visible={asked !== undefined}
        title={`Who gets your ${field === "phone" ? "phone number" : fieldsInWords([field])}?`}
        items={[everyone, otherCode()]}
        onClose={onClose}
      />
      {isNaming && (
        <NewCodeDialog initialShared={wanted} onMade={show} onClose={() => setNaming(false)} />
      )}
    </>
  );
}
