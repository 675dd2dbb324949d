import type { ReactElement } from "react";
import { useStore } from "zustand";

import { ChoiceRow, ErrorNotice, Panel, Section } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useServices";
import type { ThemeChoice } from "@/services/appearance";

const CHOICES: [choice: ThemeChoice, name: string][] = [
  ["system", "System"],
  ["light", "Light"],
  ["dark", "Dark"],
];

export function AppearanceSection(): ReactElement {
  const { appearance } = useServices();
  const chosen = useStore(appearance.store, ({ choice }) => choice);
  const choosing = useAction((choice: ThemeChoice) => appearance.choose(choice));
  return (
    <Section label="Appearance">
      <Panel role="radiogroup" aria-label="Appearance">
        {CHOICES.map(([choice, name]) => (
          <ChoiceRow
            key={choice}
            role="radio"
            title={name}
            checked={choice === chosen}
            onPress={() => choosing.run(choice)}
          />
        ))}
      </Panel>
      <ErrorNotice message={choosing.error} />
    </Section>
  );
}
