import { useEffect, type ReactElement } from "react";
import { useStore } from "zustand";

import { ChoiceRow, Notice, Panel, Row, Screen, Section, showToast, Switch } from "@/components";
import { useAccount, useDevice } from "@/hooks/useServices";
import { messageOf } from "@/utils/errors";
import { LEADS, type Lead } from "@/utils/reminders/settings";

import { NextReminder } from "./components/NextReminder";
import { TimePicker } from "./components/TimePicker";

const LEAD_NAMES: Record<Lead, string> = {
  0: "On the day",
  1: "1 day before",
  3: "3 days before",
  7: "7 days before",
};

function reportFailure(error: unknown): void {
  showToast(messageOf(error), "danger");
}

export function RemindersScreen(): ReactElement {
  const { links } = useDevice();
  const { reminders } = useAccount();
  const { enabled, leadDays, time } = useStore(reminders.settings);
  const status = useStore(reminders.store, (state) => state.status);

  // The reminder that was next may have fallen due since the last plan.
  useEffect(() => void reminders.replan(), [reminders]);

  return (
    <Screen back title="Reminders" subtitle="Never miss a birthday">
      <Panel>
        <Row
          icon="notifications-outline"
          title="Birthday reminders"
          subtitle="On this phone"
          control={
            <Switch
              label="Birthday reminders"
              value={enabled}
              onChange={(isOn) => reminders.setEnabled(isOn).catch(reportFailure)}
            />
          }
        />
      </Panel>
      {status === "blocked" && (
        <Notice
          tone="warning"
          icon="notifications-off-outline"
          title="Notifications are off for Evermet"
          message="No reminder can reach you until you allow them in your phone's settings."
          actions={[
            {
              label: "Open settings",
              onPress: () => links.openSystemSettings().catch(reportFailure),
            },
          ]}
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
                  onPress={() =>
                    reminders.setLead(lead, !leadDays.includes(lead)).catch(reportFailure)
                  }
                />
              ))}
            </Panel>
          </Section>
          <Section label="At about">
            <TimePicker
              value={time}
              onChange={(chosen) => reminders.setTime(chosen).catch(reportFailure)}
            />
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
