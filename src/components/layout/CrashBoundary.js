import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { hideSplashScreen } from '../../services/splashScreen';
import StatusMessage from '../states/StatusMessage';

/** Replaces a screen that failed to render with a way to start again. React logs the error. */
export default class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch() {
    hideSplashScreen();
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <StatusMessage
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your swipes are safe. Try again to pick up where you were."
        action={{ label: 'Try again', onPress: () => this.setState({ hasCrashed: false }) }}
      />
    );
  }
}
