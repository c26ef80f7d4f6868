import {Image, StyleSheet, View} from 'react-native';
import {AppText, FontScalingContext} from '../../components/AppText';
import {Bottle} from '../../components/bottle/Bottle';
import {getBottleDesign} from '../../components/bottle/bottleDesign';
import {Gradient} from '../../components/Gradient';
import {PaletteBar} from '../../components/PaletteBar';
import {ScorePill} from '../../components/ScorePill';
import {convertToFirstPerson, formatKeyNotes} from '../../domain/formatting';
import {getBackdropGradient, LIGHT_THEME, ThemeContext} from '../../theme';

/** The view that becomes the shared image. It ignores the system's theme and text size. */
export function ShareCard({
  ref,
  fragrance,
  match,
  photoUri,
  onLayout,
  onPhotoLoad,
  onPhotoError,
}) {
  const design = getBottleDesign(fragrance);
  const backdrop = getBackdropGradient(design.color, false);

  return (
    <ThemeContext value={LIGHT_THEME}>
      <FontScalingContext value={false}>
        <View
          ref={ref}
          collapsable={false}
          testID="share-card"
          style={{backgroundColor: backdrop[0]}}
          onLayout={onLayout}>
          <Gradient colors={backdrop} />
          {photoUri && (
            <Image
              accessible
              aria-label="Your photo on the card"
              source={{uri: photoUri}}
              fadeDuration={0}
              style={styles.photo}
              onLoad={onPhotoLoad}
              onError={onPhotoError}
            />
          )}
          <PaletteBar
            paletteHex={match?.paletteHex ?? fragrance.colorAffinity}
            paletteWeights={match?.paletteWeights}
            style={[styles.palette, photoUri && styles.thinPalette]}
          />
          <View style={styles.content}>
            <AppText isCentered variant="eyebrow" color="accent">
              {match ? `${match.moodLabel} smells like` : 'From my Scent Atlas'}
            </AppText>
            <Bottle design={design} height={photoUri ? 132 : 184} />
            <View>
              <AppText isCentered variant="headline">
                {fragrance.name}
              </AppText>
              <AppText isCentered variant="captionStrong" color="textMuted">
                {fragrance.house}
              </AppText>
            </View>
            {match && (
              <ScorePill
                score={match.vibeScore}
                text={`${match.vibeScore} Vibe Score`}
              />
            )}
            <AppText isCentered variant="caption" style={styles.reason}>
              {match
                ? convertToFirstPerson(match.reason)
                : formatKeyNotes(fragrance)}
            </AppText>
            <AppText variant="name" color="primary" style={styles.wordmark}>
              Tincture
            </AppText>
          </View>
        </View>
      </FontScalingContext>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  photo: {width: '100%', aspectRatio: 16 / 9},
  palette: {height: 80, borderRadius: 0},
  thinPalette: {height: 14},
  content: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 28,
    paddingVertical: 16,
  },
  reason: {maxWidth: 240},
  wordmark: {marginTop: 6},
});
