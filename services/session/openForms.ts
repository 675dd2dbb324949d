import { createStore } from "zustand/vanilla";

import type { Unsubscribe } from "@/types/system";

interface OpenForm {
  /** The navigator's key for the screen that the form is on. */
  screenKey: string;
}

/** The forms that hold typed text, oldest first. A session that the server ends waits for them. */
export class OpenForms {
  readonly store = createStore<{ forms: readonly OpenForm[] }>(() => ({ forms: [] }));

  get count(): number {
    return this.store.getState().forms.length;
  }

  /** The form is open until the returned function is called. */
  add(screenKey: string): Unsubscribe {
    const form = { screenKey };
    this.store.setState(({ forms }) => ({ forms: [...forms, form] }));
    return () =>
      this.store.setState(({ forms }) => ({ forms: forms.filter((open) => open !== form) }));
  }
}
