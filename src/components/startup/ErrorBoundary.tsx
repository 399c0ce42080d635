import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { Component, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { FaultScreen } from "./FaultScreen";

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Sits inside the store provider, so remounting `children` keeps the records and queued writes. */
// biome-ignore lint/style/useReactFunctionComponents: only a class can be an error boundary.
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FaultScreen
        action={<Button label="Back to Home" onPress={() => this.setState({ hasError: false })} />}
        icon={LifeBuoy}
        message="That screen couldn’t be shown. Your progress is safe."
        title="Something went wrong"
        tone="warning"
      />
    );
  }
}
