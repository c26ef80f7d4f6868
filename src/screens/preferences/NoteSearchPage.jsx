import {useState} from 'react';
import {FlatList, Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Divider} from '../../components/Divider';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {RadioMark} from '../../components/RadioCard';
import {Screen} from '../../components/Screen';
import {HeaderTextButton, ScreenHeader} from '../../components/ScreenHeader';
import {SearchField} from '../../components/SearchField';
import {Touchable} from '../../components/Touchable';
import {getNote} from '../../data/notes';
import {findAvoidedParent, isAvoidedNote} from '../../domain/preferences';
import {searchNotes} from '../../domain/search';
import {GUTTER} from '../../theme';

function NoteRow({noteName, avoidedNotes, onPress}) {
  const avoidedParent = findAvoidedParent(noteName, avoidedNotes);
  const isAvoided = isAvoidedNote(noteName, avoidedNotes);

  return (
    <Touchable
      role="checkbox"
      aria-label={noteName}
      aria-checked={isAvoided}
      disabled={avoidedParent !== null}
      onPress={onPress}>
      <ListRow
        title={noteName}
        subtitle={
          avoidedParent
            ? `Included in ${avoidedParent}`
            : getNote(noteName).description
        }
        style={styles.gutters}>
        <RadioMark isSelected={isAvoided} />
      </ListRow>
    </Touchable>
  );
}

/** A full page, so that the field and its results stay above the keyboard. */
export function NoteSearchPage({avoidedNotes, status, onToggleNote, onClose}) {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');

  return (
    <Screen hasTextInput>
      <ScreenHeader title="Notes to avoid" onBack={onClose}>
        <HeaderTextButton label="Done" onPress={onClose} />
      </ScreenHeader>
      {status}
      <View style={[styles.gutters, styles.search]}>
        <SearchField
          label="Search notes"
          placeholder="Vanilla, rose, oud…"
          query={query}
          onChangeQuery={setQuery}
        />
      </View>
      <FlatList
        data={searchNotes(query)}
        keyExtractor={noteName => noteName}
        windowSize={3}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{paddingBottom: insets.bottom}}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            isAnnounced
            icon="magnify"
            title="No note by that name"
            message="Check the spelling, or try a broader word such as wood."
          />
        }
        renderItem={({item}) => (
          <NoteRow
            noteName={item}
            avoidedNotes={avoidedNotes}
            onPress={() => onToggleNote(item)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  gutters: {paddingHorizontal: GUTTER},
  search: {paddingVertical: 4},
});
