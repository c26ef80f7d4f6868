import {memo} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Carousel} from '../../components/Carousel';
import {ChipButton} from '../../components/Chip';
import {capitalizeText} from '../../domain/formatting';
import {recordActivity} from '../../store';
import {FAMILY_STYLES} from '../../theme';

const FILTERS = {
  region: {allLabel: 'All regions', activityType: 'filterRegion'},
  family: {allLabel: 'All families', activityType: 'filterFamily'},
};

/** One chip for each region or family, with its progress. */
export const GroupChips = memo(function GroupChips({
  filterKey,
  progressByGroup,
  selectedGroup,
  onChange,
}) {
  const dispatch = useDispatch();
  const {allLabel, activityType} = FILTERS[filterKey];

  function selectGroup(group) {
    onChange({[filterKey]: group});
    dispatch(recordActivity({type: activityType, key: group}));
  }

  return (
    <View role="radiogroup" aria-label={capitalizeText(filterKey)}>
      <Carousel>
        <ChipButton
          role="radio"
          label={allLabel}
          isSelected={selectedGroup === null}
          onPress={() => onChange({[filterKey]: null})}
        />
        {Object.entries(progressByGroup).map(
          ([group, {collectedCount, totalCount}]) => (
            <ChipButton
              key={group}
              role="radio"
              label={`${capitalizeText(group)} ${collectedCount}/${totalCount}`}
              dotColor={FAMILY_STYLES[group]?.color}
              isSelected={group === selectedGroup}
              onPress={() => selectGroup(group)}
            />
          ),
        )}
      </Carousel>
    </View>
  );
});
