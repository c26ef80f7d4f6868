import {memo, useState} from 'react';
import {Card} from '../../components/Card';
import {ListRowButton} from '../../components/ListRow';
import {WardrobeMatchesSheet} from './WardrobeMatchesSheet';

export const WardrobeMatchesRow = memo(function WardrobeMatchesRow({scanId}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Card>
      <ListRowButton
        icon="hanger"
        title="From your Wardrobe"
        subtitle="Which of yours suits this photo?"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <WardrobeMatchesSheet
          scanId={scanId}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
});
