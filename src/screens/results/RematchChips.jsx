import {memo} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Carousel} from '../../components/Carousel';
import {ChipButton} from '../../components/Chip';
import {AXES, MOOD_NAMES} from '../../data/taxonomy';
import {rematchScan} from '../../store';

const MoodChip = memo(function MoodChip({scanId, moodAxis, label, isSelected}) {
  const dispatch = useDispatch();

  return (
    <ChipButton
      role="radio"
      label={label}
      isSelected={isSelected}
      onPress={() => dispatch(rematchScan({scanId, moodAxis}))}
    />
  );
});

export function RematchChips({scan, selectedAxis}) {
  const otherAxes = AXES.filter(axis => axis !== scan.moodAxis);

  return (
    <View role="radiogroup" aria-label="Rematch mood">
      <AppText variant="captionStrong" color="textMuted">
        Rematch mood
      </AppText>
      <Carousel>
        {[scan.moodAxis, ...otherAxes].map(moodAxis => (
          <MoodChip
            key={moodAxis}
            scanId={scan.id}
            moodAxis={moodAxis}
            label={
              moodAxis === scan.moodAxis ? 'Original' : MOOD_NAMES[moodAxis]
            }
            isSelected={moodAxis === selectedAxis}
          />
        ))}
      </Carousel>
    </View>
  );
}
