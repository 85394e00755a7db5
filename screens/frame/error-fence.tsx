import { Component, type ReactNode } from "react";
import { causeOf } from "@/core/errors";

type Props = { children: ReactNode; fallback: (detail: string, retry: () => void) => ReactNode };
type State = { detail: string | null };

/** Keeps an error in its children from taking the rest of the app down. */
export class ErrorFence extends Component<Props, State> {
  state: State = { detail: null };

  static getDerivedStateFromError(error: unknown): State {
    return { detail: causeOf(error) };
  }

  render(): ReactNode {
    const { detail } = this.state;
    if (detail === null) return this.props.children;
    return this.props.fallback(detail, () => this.setState({ detail: null }));
  }
}
