import { Component, type PropsWithChildren } from "react";
import { Outage } from "./Outage";

/** React logs the error itself. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <Outage kind="crash" onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
