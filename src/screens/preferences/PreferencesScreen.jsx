import {useState} from 'react';
import {Button} from '../../components/Button';
import {ChipButton} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {AppText} from '../../components/AppText';
import {Screen, ScreenBody} from '../../components/Screen';
import {ScreenFooter} from '../../components/ScreenFooter';
import {HeaderTextButton, ScreenHeader} from '../../components/ScreenHeader';
import {Section} from '../../components/Section';
import {REGIONS} from '../../data/taxonomy';
import {
  DEFAULT_PREFERENCES,
  hasActivePreferences,
} from '../../domain/preferences';
import {useBackOverride} from '../../hooks/useBackOverride';
import {useGoBack} from '../../hooks/useGoBack';
import {CandidateCount} from './CandidateCount';
import {NoteSearchPage} from './NoteSearchPage';
import {PriceTierList} from './PriceTierList';
import {usePreferences} from './usePreferences';

export function PreferencesScreen() {
  const goBack = useGoBack();
  const {
    preferences,
    candidateCount,
    isChangeRejected,
    changePreferences,
    toggleListValue,
  } = usePreferences();
  const {priceTier, regions, avoidedNotes} = preferences;
  const [isSearching, setIsSearching] = useState(false);
  const status = (
    <CandidateCount
      candidateCount={candidateCount}
      isChangeRejected={isChangeRejected}
    />
  );
  const toggleNote = noteName => toggleListValue('avoidedNotes', noteName);
  const closeSearch = () => setIsSearching(false);
  useBackOverride(isSearching, closeSearch);

  if (isSearching) {
    return (
      <NoteSearchPage
        avoidedNotes={avoidedNotes}
        status={status}
        onToggleNote={toggleNote}
        onClose={closeSearch}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Match preferences">
        {hasActivePreferences(preferences) && (
          <HeaderTextButton
            label="Clear"
            onPress={() => changePreferences(DEFAULT_PREFERENCES)}
          />
        )}
      </ScreenHeader>
      {status}
      <ScreenBody>
        <Section title="Price">
          <PriceTierList
            selectedId={priceTier}
            onSelect={id => changePreferences({priceTier: id})}
          />
        </Section>
        <Section title="Regions">
          <ChipGroup>
            <ChipButton
              role="checkbox"
              label="All regions"
              isSelected={regions.length === 0}
              onPress={() => changePreferences({regions: []})}
            />
            {REGIONS.map(region => (
              <ChipButton
                key={region}
                role="checkbox"
                label={region}
                isSelected={regions.includes(region)}
                onPress={() => toggleListValue('regions', region)}
              />
            ))}
          </ChipGroup>
        </Section>
        <Section title="Notes to avoid">
          <ChipGroup>
            {avoidedNotes.map(noteName => (
              <ChipButton
                key={noteName}
                icon="close"
                label={noteName}
                accessibilityLabel={`Stop avoiding ${noteName}`}
                onPress={() => toggleNote(noteName)}
              />
            ))}
            <ChipButton
              icon="plus"
              label="Add a note"
              onPress={() => setIsSearching(true)}
            />
          </ChipGroup>
        </Section>
        <AppText variant="caption" color="textMuted">
          Preferences apply to your next scans. Earlier scans keep their
          matches.
        </AppText>
      </ScreenBody>
      <ScreenFooter hasBorder>
        <Button label="Done" onPress={goBack} />
      </ScreenFooter>
    </Screen>
  );
}
