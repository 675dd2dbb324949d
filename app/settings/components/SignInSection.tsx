import { useState, type ReactElement } from "react";

import { Dialog, ErrorNotice, Icon, Panel, Row, Section, showToast } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useDevice, useServices } from "@/hooks/useServices";

const CHEVRON = <Icon name="chevron-forward" color="muted" />;

export function SignInSection(): ReactElement {
  const { passkeys } = useDevice();
  const { session } = useServices();
  const [isAsking, setAsking] = useState(false);

  const adding = useAction(async () => {
    if (await session.addPasskey()) showToast("Passkey added. Use it the next time you sign in.");
  });
  const ending = useAction(async () => {
    await session.signOutOthers();
    setAsking(false);
    showToast("Your other phones are signed out.");
  });

  function ask(): void {
    adding.clearError();
    ending.clearError();
    setAsking(true);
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
        visible={isAsking}
        title="Sign out other phones?"
        message="Each is signed out when it next goes online. All your passkeys are removed too, since a lost phone may hold one. You stay signed in here."
        confirmLabel="Sign them out"
        busy={ending.busy}
        error={ending.error}
        onConfirm={ending.run}
        onCancel={() => setAsking(false)}
      />
    </Section>
  );
}
