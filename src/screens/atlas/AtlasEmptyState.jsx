import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';

export function AtlasEmptyState({isSearching, isGroupEmpty, onClear}) {
  const isShortScreen = useIsShortScreen();

  if (isSearching) {
    return (
      <EmptyState
        isAnnounced
        icon="magnify"
        title="Not in your collection yet"
        message="Search looks through the scents you have collected. Try a name, a house or a note."
      />
    );
  }
  return (
    <EmptyState
      icon={isShortScreen ? 'compass-outline' : undefined}
      title={
        isGroupEmpty ? 'No scents of this kind' : 'Nothing collected here yet'
      }
      message={
        isGroupEmpty
          ? 'Try this family in another region.'
          : "Scan a photo or reveal today's scent to add to your Atlas."
      }>
      <Button variant="outline" label="Show all scents" onPress={onClear} />
    </EmptyState>
  );
}
