import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {FamilyChips} from '../../components/FamilyChips';
import {Section} from '../../components/Section';
import {listNotes} from '../../data/catalog';
import {getNote} from '../../data/notes';
import {useFocusActivity} from '../../hooks/useFocusActivity';
import {selectCollectedFragrances} from '../../store';
import {FragranceCarousel} from './FragranceCarousel';

export function NoteSheet({noteName, fragranceId, onSelectFragrance, onClose}) {
  const {description, family} = getNote(noteName);
  const fragrancesWithNote = useSelector(selectCollectedFragrances).filter(
    fragrance =>
      fragrance.id !== fragranceId && listNotes(fragrance).includes(noteName),
  );
  useFocusActivity('viewNote', noteName);

  return (
    <BottomSheet title={noteName} onClose={onClose}>
      <AppText>{description}</AppText>
      <FamilyChips families={[family]} />
      <Section title="Also in your Atlas">
        <FragranceCarousel
          fragrances={fragrancesWithNote}
          emptyMessage="No other scent you have collected has this note yet."
          onSelectFragrance={onSelectFragrance}
        />
      </Section>
    </BottomSheet>
  );
}
