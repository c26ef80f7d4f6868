import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {ProgressBar} from '../../components/ProgressBar';
import {SplitRow} from '../../components/SplitRow';
import {SwitchRow} from '../../components/SwitchRow';
import {capitalizeText} from '../../domain/formatting';
import {selectAtlasProgress} from '../../store';
import {GroupChips} from './GroupChips';

export function AtlasFilters({filter, groupProgress, onChange}) {
  const {region, family, isCollectedOnly} = filter;
  const {total, regions, families, countToNextBadge} =
    useSelector(selectAtlasProgress);
  const groupName = capitalizeText(groupProgress.groupName);

  return (
    <View>
      <View style={styles.progress}>
        <SplitRow>
          <AppText variant="caption" color="textMuted">
            <AppText variant="captionStrong">
              {total.collectedCount}/{total.totalCount}
            </AppText>{' '}
            collected
          </AppText>
          <AppText variant="caption" color="textMuted">
            {countToNextBadge === null
              ? 'Atlas complete'
              : `${countToNextBadge} to your next badge`}
          </AppText>
        </SplitRow>
        <ProgressBar fraction={total.collectedCount / total.totalCount} />
      </View>
      <GroupChips
        filterKey="region"
        progressByGroup={regions}
        selectedGroup={region}
        onChange={onChange}
      />
      <GroupChips
        filterKey="family"
        progressByGroup={families}
        selectedGroup={family}
        onChange={onChange}
      />
      <SwitchRow
        title="Collected only"
        subtitle={
          groupName
            ? `${groupName}: ${groupProgress.collectedCount} of ${groupProgress.totalCount} collected`
            : 'Hide the scents still to find'
        }
        isOn={isCollectedOnly}
        style={styles.switchRow}
        onChange={isOn => onChange({isCollectedOnly: isOn})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {gap: 6, marginBottom: 10},
  switchRow: {paddingHorizontal: 0, paddingTop: 6},
});
