import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {FadeIn} from '../../components/FadeIn';
import {Notice} from '../../components/Notice';
import {Screen, ScreenBody} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {openScan, selectIsPro, selectScanResults} from '../../store';
import {LockedMatches} from './LockedMatches';
import {MatchCard} from './MatchCard';
import {RematchChips} from './RematchChips';
import {ScanSummary} from './ScanSummary';
import {WardrobeMatchesRow} from './WardrobeMatchesRow';

const CARD_STAGGER_MS = 70;

export function ResultsScreen({route}) {
  const {scanId} = route.params;
  const dispatch = useDispatch();
  const isPro = useSelector(selectIsPro);
  const {scan, moodLabel, moodAxis, matches, lockedCount, preferencesApplied} =
    useSelector(state => selectScanResults(state, scanId));

  useAnnouncement(`${matches.length} matches for ${moodLabel}`);

  useEffect(() => {
    dispatch(openScan(scanId));
  }, [dispatch, isPro, scanId]);

  return (
    <Screen>
      <ScreenHeader title="Your matches" />
      <ScreenBody hasBottomInset>
        <ScanSummary
          scan={scan}
          moodLabel={moodLabel}
          isRematch={moodAxis !== scan.moodAxis}
        />
        {isPro && <RematchChips scan={scan} selectedAxis={moodAxis} />}
        {preferencesApplied && (
          <Notice
            icon="tune-variant"
            message="Chosen within your match preferences."
          />
        )}
        {matches.map((match, index) => (
          <FadeIn key={match.rank} delay={index * CARD_STAGGER_MS}>
            <MatchCard match={match} />
          </FadeIn>
        ))}
        {lockedCount > 0 && (
          <LockedMatches
            shownCount={matches.length}
            lockedCount={lockedCount}
          />
        )}
        <WardrobeMatchesRow scanId={scanId} />
      </ScreenBody>
    </Screen>
  );
}
