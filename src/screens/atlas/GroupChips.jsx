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

/** A null `group` is the chip that clears the filter. */
const GroupChip = memo(function GroupChip({
  filterKey,
  group,
  label,
  isSelected,
  onChange,
}) {
  const dispatch = useDispatch();

  function selectGroup() {
    onChange({[filterKey]: group});
    if (group !== null) {
      dispatch(
        recordActivity({type: FILTERS[filterKey].activityType, key: group}),
      );
    }
  }

  return (
    <ChipButton
      role="radio"
      label={label}
      dotColor={FAMILY_STYLES[group]?.color}
      isSelected={isSelected}
      onPress={selectGroup}
    />
  );
});

/** One chip for each region or family, with its progress. */
export const GroupChips = memo(function GroupChips({
  filterKey,
  progressByGroup,
  selectedGroup,
  onChange,
}) {
  const chips = [
    {group: null, label: FILTERS[filterKey].allLabel},
    ...Object.entries(progressByGroup).map(
      ([group, {collectedCount, totalCount}]) => ({
        group,
        label: `${capitalizeText(group)} ${collectedCount}/${totalCount}`,
      }),
    ),
  ];

  return (
    <View role="radiogroup" aria-label={capitalizeText(filterKey)}>
      <Carousel>
        {chips.map(({group, label}) => (
          <GroupChip
            key={group}
            filterKey={filterKey}
            group={group}
            label={label}
            isSelected={group === selectedGroup}
            onChange={onChange}
          />
        ))}
      </Carousel>
    </View>
  );
});
