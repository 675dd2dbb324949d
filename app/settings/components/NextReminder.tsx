import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { useStore } from "zustand";

import { Avatar, Icon, Notice, Panel, Row } from "@/components";
import { useNow } from "@/hooks/useNow";
import { useAccount, useDevice } from "@/hooks/useServices";
import { formatMoment } from "@/utils/dates/dates";
import { fullName } from "@/utils/people/fields";

/** The soonest reminder that the phone holds, or why there is none. */
export function NextReminder(): ReactElement | null {
  const { book, reminders } = useAccount();
  const { locale } = useDevice();
  const navigation = useNavigation();
  const planned = useStore(reminders.store, (state) => state.planned);
  const now = useNow(planned.map(({ at }) => at.getTime()));
  const next = planned.find(({ at }) => at.getTime() > now);
  const person = useStore(book.store, () => next && book.get(next.personId));
  const hasLeads = useStore(reminders.settings, ({ leadDays }) => leadDays.length > 0);

  // Once all that were planned have fired, the next is one of next year's.
  const haveAllFired = planned.length > 0 && !next;
  useEffect(() => {
    if (haveAllFired) void reminders.replan();
  }, [haveAllFired, reminders]);

  if (haveAllFired) return null;
  if (!hasLeads) return <Notice tone="warning" message="None. Tick at least one day above." />;
  if (!next || !person) {
    return (
      <Notice
        icon="gift-outline"
        message="None yet. Add a birthday to someone in your book, and leave their reminder on."
      />
    );
  }
  return (
    <Panel>
      <Row
        leading={<Avatar name={fullName(person)} />}
        title={fullName(person)}
        subtitle={formatMoment(next.at.getTime(), now, locale)}
        lines={2}
        accessory={<Icon name="chevron-forward" color="muted" />}
        onPress={() => navigation.navigate("PersonDetail", { personId: next.personId })}
      />
    </Panel>
  );
}
