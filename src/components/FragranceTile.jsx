import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {capitalizeText} from '../domain/formatting';
import {getBackdropGradient, RADIUS, useTheme} from '../theme';
import {AppText} from './AppText';
import {Bottle} from './bottle/Bottle';
import {getBottleDesign} from './bottle/bottleDesign';
import {BottleSilhouette} from './bottle/BottleSilhouette';
import {Ribbon} from './Ribbon';
import {Touchable} from './Touchable';

const CAPTION_GAP = 6;
const CAPTION_HEIGHT = 34;

/** A tile's height is fixed, so that a long grid needs no measuring. */
export function getTileHeight(width, fontScale) {
  return width + CAPTION_GAP + Math.ceil(CAPTION_HEIGHT * fontScale);
}

/** A locked tile shows the silhouette and family, and never the name. */
export const FragranceTile = memo(function FragranceTile({
  fragrance,
  width,
  isLocked = false,
  isNew = false,
  onPress,
}) {
  const {colors, isDark} = useTheme();
  const design = getBottleDesign(fragrance);
  const title = isLocked ? 'Not found yet' : fragrance.name;
  const subtitle = isLocked
    ? capitalizeText(fragrance.families[0])
    : fragrance.house;
  const backgroundColor = isLocked
    ? colors.surfaceMuted
    : getBackdropGradient(design.color, isDark)[1];
  const bottleHeight = width - 6;

  return (
    <Touchable
      aria-label={`${title}, ${subtitle}, ${fragrance.region}`}
      testID="fragrance-tile"
      style={{width}}
      onPress={() => onPress(fragrance)}>
      <View
        style={[
          styles.picture,
          {height: width, backgroundColor, borderColor: colors.border},
        ]}>
        {isLocked ? (
          <BottleSilhouette design={design} height={bottleHeight} />
        ) : (
          <Bottle isSimplified design={design} height={bottleHeight} />
        )}
        {isNew && <Ribbon label="New" />}
      </View>
      <AppText
        variant="captionStrong"
        color={isLocked ? 'textMuted' : 'text'}
        numberOfLines={1}>
        {title}
      </AppText>
      <AppText variant="footnote" color="textMuted" numberOfLines={1}>
        {subtitle}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  picture: {
    alignItems: 'center',
    marginBottom: CAPTION_GAP,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
