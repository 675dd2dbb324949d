import type { ReactElement } from "react";

import { Dialog, ErrorNotice, Icon, Panel, Row, Section, showToast } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useDevice, useServices } from "@/hooks/useServices";

const CHEVRON = <Icon name="chevron-forward" color="muted" />;

export function SignInSection(): ReactElement {
  const { passkeys } = useDevice();
  const { session } = useServices();

  const adding = useAction(async () => {
    if (await session.addPasskey()) showToast("Passkey added. Use it the next time you sign in.");
  });
  const ending = useConfirmation(async () => {
    await session.signOutOthers();
    showToast("Your other phones are signed out.");
  });

  function ask(): void {
    adding.clearError();
    ending.ask();
  }

  return (
    <Section label="Sign-in">
      <Panel>
        {passkeys.isSupported() && (
          <Row
            icon="key-outline"
            title="Add a passkey"
            subtitle="Sign in with your face, fingerprint or screen lock"
            accessory={CHEVRON}
            disabled={adding.busy}
            onPress={adding.run}
          />
        )}
        <Row
          icon="phone-portrait-outline"
          title="Sign out other phones"
          subtitle="If one is lost or stolen"
          accessory={CHEVRON}
          onPress={ask}
        />
      </Panel>
      <ErrorNotice message={adding.error} />
      <Dialog
        destructive
        title="Sign out other phones?"
        message="Each is signed out when it next goes online. All your passkeys are removed too, since a lost phone may hold one. You stay signed in here."
        confirmLabel="Sign them out"
        {...ending.dialog}
      />
    </Section>
  );
}
