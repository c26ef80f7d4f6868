import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {BottlePanel} from '../../components/bottle/BottlePanel';
import {DeferredContent} from '../../components/DeferredContent';
import {Screen, ScreenBody} from '../../components/Screen';
import {getFragrance} from '../../data/catalog';
import {useFocusActivity} from '../../hooks/useFocusActivity';
import {GUTTER} from '../../theme';
import {DetailFooter} from './DetailFooter';
import {DetailHeader} from './DetailHeader';
import {FragranceFacts} from './FragranceFacts';
import {MatchExplanation} from './MatchExplanation';
import {NoteSheet} from './NoteSheet';
import {NotesSection} from './NotesSection';
import {SeasonSection} from './SeasonSection';
import {ShopSection} from './ShopSection';
import {SimilarSection} from './SimilarSection';

export function DetailScreen({navigation, route}) {
  const {fragranceId, match = null} = route.params;
  const fragrance = getFragrance(fragranceId);
  const insets = useSafeAreaInsets();
  const bottleHeight = Math.min(useSafeAreaFrame().height * 0.33, 290);
  const [isScrolled, setIsScrolled] = useState(false);
  const [openNoteName, setOpenNoteName] = useState(null);
  useFocusActivity('viewDetail', fragranceId);

  function openFragrance({id}) {
    setOpenNoteName(null);
    // The focus check keeps a double tap from pushing twice.
    if (navigation.isFocused()) {
      navigation.push('Detail', {fragranceId: id});
    }
  }

  return (
    <Screen isFullBleed>
      <DetailHeader title={fragrance.name} isOpaque={isScrolled} />
      <ScreenBody
        scrollEventThrottle={32}
        style={styles.body}
        onScroll={({nativeEvent}) =>
          setIsScrolled(nativeEvent.contentOffset.y > bottleHeight * 0.8)
        }>
        <BottlePanel
          fragrance={fragrance}
          bottleHeight={bottleHeight}
          style={[styles.hero, {paddingTop: insets.top + 4}]}
        />
        <FragranceFacts fragrance={fragrance} />
        {match && <MatchExplanation fragrance={fragrance} match={match} />}
        <DeferredContent>
          <NotesSection fragrance={fragrance} onSelectNote={setOpenNoteName} />
          <SeasonSection fragrance={fragrance} />
          <ShopSection fragrance={fragrance} />
          <SimilarSection
            fragrance={fragrance}
            onSelectFragrance={openFragrance}
          />
        </DeferredContent>
      </ScreenBody>
      <DetailFooter fragranceId={fragranceId} match={match} />
      {openNoteName && (
        <NoteSheet
          noteName={openNoteName}
          fragranceId={fragranceId}
          onSelectFragrance={openFragrance}
          onClose={() => setOpenNoteName(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {paddingTop: 0},
  hero: {marginHorizontal: -GUTTER, paddingBottom: 16},
});
