import {Component, Suspense} from 'react';
import {ErrorState, Loading} from '../../components';
import {restartApp} from './restartApp';

const FAULT = {
  message: 'Your money is not affected. Check your connection and try again.',
};

/** Waits for a part's code, and keeps a fault in it from blanking the app. */
export class Boundary extends Component {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  retry = () => restartApp(() => this.setState({hasFailed: false}));

  render() {
    const {children, frame = content => content} = this.props;
    if (this.state.hasFailed)
      return frame(<ErrorState error={FAULT} onRetry={this.retry} />);
    return <Suspense fallback={frame(<Loading />)}>{children}</Suspense>;
  }
}
