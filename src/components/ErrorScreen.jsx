import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Screen, ScreenBody} from './Screen';

export function ErrorScreen({retryLabel, onRetry}) {
  return (
    <Screen>
      <ScreenBody hasBottomInset>
        <EmptyState
          isAnnounced
          title="Something went wrong"
          message="Tincture couldn't show this screen. Your Wardrobe, Atlas and streak are safe.">
          <Button label={retryLabel} onPress={onRetry} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
