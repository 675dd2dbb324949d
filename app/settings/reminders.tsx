import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import {
  ChoiceRow,
  Notice,
  Panel,
  Row,
  Screen,
  Section,
  Switch,
  Text,
  useToastedAction,
} from "@/components";
import { SPACE } from "@/constants/theme";
import { useAccount, useDevice } from "@/hooks/useServices";
import { LEADS, type Lead } from "@/protocol/reminders";

import { NextReminder } from "./components/NextReminder";
import { TimePicker } from "./components/TimePicker";

const LEAD_NAMES: Record<Lead, string> = {
  0: "On the day",
  1: "1 day before",
  3: "3 days before",
  7: "7 days before",
};

export function RemindersScreen(): ReactElement {
  const { links } = useDevice();
  const { reminders } = useAccount();
  const { enabled, leadDays, time } = useStore(reminders.settings);
  const status = useStore(reminders.store, (state) => state.status);
  const setEnabled = useToastedAction((isOn: boolean) => reminders.setEnabled(isOn));
  const toggleLead = useToastedAction((lead: Lead) =>
    reminders.setLead(lead, !leadDays.includes(lead)),
  );
  const setTime = useToastedAction((chosen: string) => reminders.setTime(chosen));
  const openSettings = useToastedAction(() => links.openSystemSettings());

  return (
    <Screen back title="Reminders" subtitle="Never miss a birthday">
      <Panel>
        <Row
          icon="notifications-outline"
          title="Birthday reminders"
          subtitle="On each of your phones"
          control={<Switch label="Birthday reminders" value={enabled} onChange={setEnabled} />}
        />
      </Panel>
      {status === "blocked" && (
        <Notice
          tone="warning"
          icon="notifications-off-outline"
          title="Notifications are off for Evermet"
          message="No reminder can reach you until you allow them in your phone's settings."
          actions={[{ label: "Open settings", onPress: openSettings }]}
        />
      )}
      {status === "incomplete" && (
        <Notice
          tone="danger"
          message="This phone couldn't update all of your reminders."
          actions={[{ label: "Try again", onPress: () => reminders.replan() }]}
        />
      )}
      {enabled ? (
        <>
          <Section label="Remind me">
            <Panel>
              {LEADS.map((lead) => (
                <ChoiceRow
                  key={lead}
                  role="checkbox"
                  title={LEAD_NAMES[lead]}
                  checked={leadDays.includes(lead)}
                  onPress={() => toggleLead(lead)}
                />
              ))}
            </Panel>
          </Section>
          <Section label="Time of day">
            <TimePicker value={time} onChange={setTime} />
            <Text variant="caption" color="muted" style={styles.hint}>
              A phone that is saving power may remind you a little later.
            </Text>
          </Section>
          {status === "set" && (
            <Section label="Next reminder">
              <NextReminder />
            </Section>
          )}
        </>
      ) : (
        <Notice message="Switch this on to hear of each birthday in your book, on the day or up to a week before. Your phone may ask you to allow notifications." />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACE.xs },
});
