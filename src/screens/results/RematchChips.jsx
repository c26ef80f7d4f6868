import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Carousel} from '../../components/Carousel';
import {ChipButton} from '../../components/Chip';
import {AXES, MOOD_NAMES} from '../../data/taxonomy';
import {rematchScan} from '../../store';

export function RematchChips({scan, selectedAxis}) {
  const dispatch = useDispatch();
  const otherAxes = AXES.filter(axis => axis !== scan.moodAxis);

  return (
    <View role="radiogroup" aria-label="Rematch mood">
      <AppText variant="captionStrong" color="textMuted">
        Rematch mood
      </AppText>
      <Carousel>
        {[scan.moodAxis, ...otherAxes].map(moodAxis => (
          <ChipButton
            key={moodAxis}
            role="radio"
            label={
              moodAxis === scan.moodAxis ? 'Original' : MOOD_NAMES[moodAxis]
            }
            isSelected={moodAxis === selectedAxis}
            onPress={() => dispatch(rematchScan({scanId: scan.id, moodAxis}))}
          />
        ))}
      </Carousel>
    </View>
  );
}
