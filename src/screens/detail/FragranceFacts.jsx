import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {FamilyChips} from '../../components/FamilyChips';
import {formatPriceRange} from '../../domain/price';

export function FragranceFacts({fragrance}) {
  const {house, region, year, name, families} = fragrance;

  return (
    <View style={styles.facts}>
      <AppText variant="eyebrow" color="accent">
        {[house, region, year].filter(Boolean).join(' · ')}
      </AppText>
      <AppText role="heading" variant="display">
        {name}
      </AppText>
      <AppText variant="heading">
        {formatPriceRange(fragrance)}
        <AppText variant="caption" color="textMuted">
          {' '}
          typical price
        </AppText>
      </AppText>
      <FamilyChips families={families} style={styles.families} />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {gap: 4, marginVertical: 4},
  families: {marginTop: 8},
});
