import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Carousel} from '../../components/Carousel';
import {ChipButton} from '../../components/Chip';
import {Divider} from '../../components/Divider';
import {Section} from '../../components/Section';
import {listNotes} from '../../data/catalog';
import {getNote} from '../../data/notes';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {FAMILY_STYLES} from '../../theme';
import {NotesPyramid} from './NotesPyramid';

export function NotesSection({fragrance, onSelectNote}) {
  const isLargeText = useIsLargeText();
  const tiers = [
    {title: 'Top', timing: 'first minutes', noteNames: fragrance.topNotes},
    {title: 'Heart', timing: 'next hours', noteNames: fragrance.heartNotes},
    {title: 'Base', timing: 'what lingers', noteNames: fragrance.baseNotes},
  ];

  return (
    <Section title="Notes">
      <View style={[styles.overview, !isLargeText && styles.row]}>
        <NotesPyramid
          families={tiers.map(({noteNames}) => getNote(noteNames[0]).family)}
        />
        <View style={[styles.tiers, !isLargeText && styles.rowTiers]}>
          {tiers.map(({title, timing, noteNames}, index) => (
            <Fragment key={title}>
              {index > 0 && <Divider />}
              <View accessible>
                <AppText variant="caption" color="textMuted">
                  <AppText variant="eyebrow" color="accent">
                    {title}
                  </AppText>{' '}
                  · {timing}
                </AppText>
                <AppText variant="bodyMedium">{noteNames.join(', ')}</AppText>
              </View>
            </Fragment>
          ))}
        </View>
      </View>
      <View>
        <AppText variant="caption" color="textMuted">
          Tap a note to learn how it smells
        </AppText>
        <Carousel>
          {listNotes(fragrance).map(noteName => (
            <ChipButton
              key={noteName}
              label={noteName}
              accessibilityLabel={`Note: ${noteName}`}
              dotColor={FAMILY_STYLES[getNote(noteName).family].color}
              onPress={() => onSelectNote(noteName)}
            />
          ))}
        </Carousel>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  overview: {gap: 16, marginBottom: 4},
  row: {flexDirection: 'row', alignItems: 'flex-start'},
  tiers: {gap: 9},
  rowTiers: {flex: 1},
});
