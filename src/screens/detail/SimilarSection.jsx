import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {Section} from '../../components/Section';
import {findSimilarFragrances} from '../../domain/matching/similarFragrances';
import {selectCollectedFragrances} from '../../store';
import {FragranceCarousel} from './FragranceCarousel';

const SIMILAR_COUNT = 6;

export function SimilarSection({fragrance, onSelectFragrance}) {
  const collectedFragrances = useSelector(selectCollectedFragrances);
  const similarFragrances = useMemo(
    () => findSimilarFragrances(fragrance, collectedFragrances, SIMILAR_COUNT),
    [collectedFragrances, fragrance],
  );

  return (
    <Section title="Similar in your Atlas">
      <FragranceCarousel
        fragrances={similarFragrances}
        emptyMessage="Nothing like it yet. Similar scents appear here as you collect them."
        onSelectFragrance={onSelectFragrance}
      />
    </Section>
  );
}
