import { useState, type ReactElement } from "react";

import { Dialog, Icon, Panel, Row, Section, showToast } from "@/components";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useAccount, useDevice, useServices } from "@/hooks/useServices";
import { PasskeyList } from "@/services/session/passkeyList";

import { PasskeySection } from "./PasskeySection";

/** The other ways into the account: its passkeys, and the phones that are signed in. */
export function SignInSections(): ReactElement {
  const device = useDevice();
  const { session } = useServices();
  const { api } = useAccount();
  const [passkeys] = useState(() => new PasskeyList(device, api.auth));

  const ending = useConfirmation(async () => {
    await session.signOutOthers();
    await passkeys.load();
    showToast("Your other phones are signed out.");
  });

  return (
    <>
      <PasskeySection list={passkeys} />
      <Section label="Other phones">
        <Panel>
          <Row
            icon="phone-portrait-outline"
            title="Sign out other phones"
            subtitle="If one is lost or stolen"
            accessory={<Icon name="chevron-forward" color="muted" />}
            onPress={ending.ask}
          />
        </Panel>
        <Dialog
          destructive
          title="Sign out other phones?"
          message="Each is signed out when it next goes online. All your passkeys are removed too, since a lost phone may hold one. You stay signed in here."
          confirmLabel="Sign them out"
          {...ending.dialog}
        />
      </Section>
    </>
  );
}
