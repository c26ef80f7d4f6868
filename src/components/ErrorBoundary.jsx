import {Component} from 'react';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Screen, ScreenBody} from './Screen';

export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ScreenBody hasBottomInset>
          <EmptyState
            isAnnounced
            title="Something went wrong"
            message="Tincture couldn't show this screen. Your Wardrobe, Atlas and streak are safe.">
            <Button
              label="Back to Home"
              onPress={() => this.setState({hasError: false})}
            />
          </EmptyState>
        </ScreenBody>
      </Screen>
    );
  }
}
