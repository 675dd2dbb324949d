import { Component, type ReactNode } from "react";

import type { Logger } from "@/types/system";
import { logError } from "@/utils/logError";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

interface Props {
  log: Logger;
  children: ReactNode;
}

interface State {
  failed: boolean;
}

/** Offers a fresh start in place of a screen that could not be drawn. */
export class ErrorBoundary extends Component<Props, State> {
  override state: State = { failed: false };

  static getDerivedStateFromError(): State {
    return { failed: true };
  }

  override componentDidCatch(error: unknown): void {
    logError(this.props.log, "draw a screen", error);
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen title="Evermet">
        <EmptyState
          tone="danger"
          icon="alert-outline"
          title="Something went wrong"
          message="Everything that you saved is still in your book."
        >
          <Button label="Try again" onPress={() => this.setState({ failed: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
