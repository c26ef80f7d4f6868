import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {Notice} from '../../components/Notice';
import {RadioMark} from '../../components/RadioCard';
import {SplitRow} from '../../components/SplitRow';
import {RANKS, XP_REWARDS} from '../../domain/game/levels';
import {useTheme} from '../../theme';

const {reveal, scan, save, badge, quest} = XP_REWARDS;
const XP_SUMMARY = `${reveal} for a reveal, ${scan} for a scan, ${save} for a first save, ${quest.daily} or ${quest.weekly} for a quest and ${badge} for a badge.`;

export function RanksSheet({level, onClose}) {
  const {colors} = useTheme();

  return (
    <BottomSheet title="Ranks" onClose={onClose}>
      <View>
        {RANKS.map(({name, minLevel}, index) => {
          const isReached = level >= minLevel;
          return (
            <View
              key={name}
              accessible
              role="img"
              aria-label={`${name}, level ${minLevel}, ${isReached ? 'reached' : 'not reached'}`}>
              {index > 0 && (
                <View
                  style={[
                    styles.track,
                    {
                      backgroundColor: isReached
                        ? colors.primary
                        : colors.border,
                    },
                  ]}
                />
              )}
              <View style={styles.milestone}>
                <RadioMark isSelected={isReached} />
                <SplitRow style={styles.text}>
                  <AppText
                    variant="name"
                    color={isReached ? 'text' : 'textMuted'}>
                    {name}
                  </AppText>
                  <AppText variant="caption" color="textMuted">
                    Level {minLevel}
                  </AppText>
                </SplitRow>
              </View>
            </View>
          );
        })}
      </View>
      <Notice icon="creation" title="How you earn XP:" message={XP_SUMMARY} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  track: {width: 2, height: 18, marginLeft: 10},
  milestone: {flexDirection: 'row', alignItems: 'center', gap: 12},
  text: {flex: 1},
});
