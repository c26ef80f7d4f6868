import {StyleSheet, View} from 'react-native';
import {ListRow} from '../../components/ListRow';
import {RadioCard, RadioMark} from '../../components/RadioCard';
import {PRICE_TIERS} from '../../domain/price';

const OPTIONS = [
  {id: null, label: 'Any price', description: 'From drugstore to niche'},
  ...PRICE_TIERS,
];

export function PriceTierList({selectedId, onSelect}) {
  return (
    <View role="radiogroup" aria-label="Price" style={styles.list}>
      {OPTIONS.map(({id, label, description}) => (
        <RadioCard
          key={label}
          label={`${label}, ${description}`}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}>
          <ListRow title={label} subtitle={description} style={styles.row}>
            <RadioMark isSelected={id === selectedId} />
          </ListRow>
        </RadioCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: 8},
  row: {paddingVertical: 8},
});
