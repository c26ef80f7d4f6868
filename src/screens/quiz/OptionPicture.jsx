import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Bottle} from '../../components/bottle/Bottle';
import {Illustration} from '../../components/Illustration';
import {ILLUSTRATIONS} from '../../theme/illustrations';

export const OptionPicture = memo(function OptionPicture({optionId, height}) {
  const illustration = ILLUSTRATIONS[optionId];
  const {bottles = []} = illustration;
  const bottleHeight = height * (bottles.length > 1 ? 0.56 : 0.8);

  return (
    <View style={[styles.picture, {height}]}>
      <Illustration illustration={illustration} />
      {bottles.map(design => (
        <View
          key={design.body}
          style={{marginHorizontal: -bottleHeight * 0.09}}>
          <Bottle design={design} height={bottleHeight} />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  picture: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
