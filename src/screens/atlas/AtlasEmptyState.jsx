import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';

export function AtlasEmptyState({isSearching, isGroupEmpty, onClear}) {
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
