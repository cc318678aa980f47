import {Component} from 'react';
import {restartApp} from '../utils/device/restartApp';
import {ErrorState} from './states';

const FAULT = {
  message: 'Your money is not affected. Check your connection and try again.',
};

/** Keeps a fault in one part, or in loading its code, from blanking the app. */
export class Boundary extends Component {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  retry = () => restartApp(() => this.setState({hasFailed: false}));

  render() {
    const {children, frame = content => content} = this.props;
    if (!this.state.hasFailed) return children;
    return frame(<ErrorState error={FAULT} onRetry={this.retry} />);
  }
}
