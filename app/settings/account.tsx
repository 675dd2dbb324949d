import type { ReactElement } from "react";

import { Panel, PrivacyLink, Row, Screen } from "@/components";
import { useAccount } from "@/hooks/useServices";

import { AppearanceSection } from "./components/AppearanceSection";
import { DeleteAccount } from "./components/DeleteAccount";
import { FailedChanges } from "./components/FailedChanges";
import { SignInSections } from "./components/SignInSections";
import { SignOut } from "./components/SignOut";
import { SyncSection } from "./components/SyncSection";

export function AccountScreen(): ReactElement {
  const { user } = useAccount();
  return (
    <Screen back title="Account" subtitle="Sync, appearance and sign-in">
      <Panel>
        <Row icon="person-outline" overline="Signed in as" title={user.email} />
      </Panel>
      <SyncSection />
      <FailedChanges />
      <AppearanceSection />
      <SignInSections />
      <SignOut />
      <DeleteAccount />
      <PrivacyLink />
    </Screen>
  );
}
