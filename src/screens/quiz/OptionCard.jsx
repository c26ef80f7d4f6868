import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {RadioCard, RadioMark} from '../../components/RadioCard';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {OptionPicture} from './OptionPicture';

// The height of everything on the page except the two rows of pictures.
const PAGE_CHROME_HEIGHT = 520;
const MIN_PICTURE_HEIGHT = 84;
const MAX_PICTURE_HEIGHT = 180;

export function OptionCard({option, isSelected, onPress}) {
  const {height} = useSafeAreaFrame();
  const isLargeText = useIsLargeText();
  const availableHeight = (height - PAGE_CHROME_HEIGHT) / 2;
  const pictureHeight = Math.min(
    Math.max(availableHeight, MIN_PICTURE_HEIGHT),
    MAX_PICTURE_HEIGHT,
  );

  return (
    <RadioCard
      label={option.label}
      isSelected={isSelected}
      style={isLargeText ? styles.wideCard : styles.card}
      onPress={onPress}>
      <OptionPicture optionId={option.id} height={pictureHeight} />
      <View style={styles.caption}>
        <AppText variant="bodyStrong" style={styles.label}>
          {option.label}
        </AppText>
        <RadioMark isSelected={isSelected} />
      </View>
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, flexBasis: '40%'},
  wideCard: {width: '100%'},
  caption: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingLeft: 12,
    paddingRight: 8,
  },
  label: {flex: 1},
});
