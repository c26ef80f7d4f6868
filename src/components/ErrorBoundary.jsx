import {Component} from 'react';

/** After a render error, shows `renderFallback(retry)` in place of `children`. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    const {children, renderFallback} = this.props;
    return this.state.hasError
      ? renderFallback(() => this.setState({hasError: false}))
      : children;
  }
}
