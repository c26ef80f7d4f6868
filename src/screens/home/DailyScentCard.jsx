import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Bottle} from '../../components/bottle/Bottle';
import {getBottleDesign} from '../../components/bottle/bottleDesign';
import {BottleSilhouette} from '../../components/bottle/BottleSilhouette';
import {HeroCard} from '../../components/HeroCard';
import {Sparkles} from '../../components/Sparkles';
import {Touchable} from '../../components/Touchable';
import {getFragrance} from '../../data/catalog';
import {capitalizeText} from '../../domain/formatting';
import {XP_REWARDS} from '../../domain/game/levels';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {selectDailyScent} from '../../store';
import {RADIUS, useTheme} from '../../theme';

const BOTTLE_HEIGHT = 156;

export function DailyScentCard() {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const {fragranceId, revealed} = useSelector(selectDailyScent);
  const fragrance = getFragrance(fragranceId);
  const design = getBottleDesign(fragrance);
  const familyNames = fragrance.families
    .slice(0, 2)
    .map(capitalizeText)
    .join(', ');

  function openDailyScent() {
    if (revealed) {
      navigation.navigate('Detail', {fragranceId});
    } else {
      navigation.navigate('Reveal');
    }
  }

  return (
    <Touchable
      aria-label={
        revealed
          ? `Scent of the Day: ${fragrance.name} by ${fragrance.house}`
          : 'Reveal the Scent of the Day'
      }
      onPress={openDailyScent}>
      <HeroCard style={styles.card}>
        <View style={styles.text}>
          <AppText variant="eyebrow" color="heroHighlight">
            Scent of the Day
          </AppText>
          <AppText variant="headline" color="onHero">
            {revealed ? fragrance.name : "Today's bottle is\u00A0still sealed"}
          </AppText>
          {revealed && (
            <AppText variant="caption" color="onHeroMuted">
              {fragrance.house} · {familyNames}
            </AppText>
          )}
          <View
            style={[
              styles.callToAction,
              {borderColor: colors.heroBorder},
              !revealed && {backgroundColor: colors.onHero},
            ]}>
            <AppText
              variant="captionStrong"
              color={revealed ? 'onHero' : 'onAction'}>
              {revealed ? 'See notes' : `Reveal · +${XP_REWARDS.reveal} XP`}
            </AppText>
          </View>
        </View>
        {!isLargeText && (
          <View aria-hidden style={styles.picture}>
            <Sparkles />
            {revealed ? (
              <Bottle design={design} height={BOTTLE_HEIGHT} />
            ) : (
              <BottleSilhouette
                design={design}
                height={BOTTLE_HEIGHT}
                color="heroDeep"
              />
            )}
            {!revealed && (
              <AppText
                variant="display"
                color="heroHighlight"
                style={styles.questionMark}>
                ?
              </AppText>
            )}
          </View>
        )}
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 168,
    paddingLeft: 18,
    paddingRight: 12,
  },
  text: {flex: 1, alignItems: 'flex-start', gap: 6, paddingVertical: 18},
  callToAction: {
    marginTop: 8,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
  },
  picture: {width: '42%', alignItems: 'center'},
  questionMark: {position: 'absolute', bottom: 32},
});
