import {useStartScan} from '../hooks/useStartScan';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

/** The empty state of a list that scanning fills. */
export function ScanInvitation({title, message}) {
  const startScan = useStartScan();

  return (
    <EmptyState title={title} message={message}>
      <Button icon="camera-outline" label="Scan a photo" onPress={startScan} />
    </EmptyState>
  );
}
