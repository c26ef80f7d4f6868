import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {ListRowButton} from '../../components/ListRow';
import {FREE_WARDROBE_LIMIT} from '../../store';
import {useTheme} from '../../theme';

function describeCapacity(freeSlotCount) {
  if (freeSlotCount > 0) {
    return {
      title: `Room for ${freeSlotCount} more`,
      subtitle: 'Pro keeps as many as you like',
    };
  }
  if (freeSlotCount === 0) {
    return {
      title: 'Your Wardrobe is full',
      subtitle: 'Delete one, or keep them all with Pro',
    };
  }
  return {
    title: 'Everything you saved stays',
    subtitle: `New saves need Pro, or fewer than ${FREE_WARDROBE_LIMIT} here`,
  };
}

export function CapacityPrompt({itemCount}) {
  const navigation = useNavigation();
  const {colors} = useTheme();

  return (
    <Card style={[styles.card, {borderColor: colors.borderStrong}]}>
      <ListRowButton
        icon="infinity"
        {...describeCapacity(FREE_WARDROBE_LIMIT - itemCount)}
        onPress={() => navigation.navigate('Paywall', {reason: 'wardrobe'})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginTop: 12, borderStyle: 'dashed'},
});
