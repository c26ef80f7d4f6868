import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {CelebrationHost} from '../components/CelebrationHost';
import {Icon} from '../components/Icon';
import {Touchable} from '../components/Touchable';
import {useTheme} from '../theme';

const TAB_ICONS = {
  Home: 'home-variant-outline',
  Atlas: 'compass-outline',
  Wardrobe: 'hanger',
  Passport: 'passport',
};

/** Celebrations appear here, so that they wait until the user has left Results or Detail. */
export function TabBar({state, navigation, insets}) {
  const {colors} = useTheme();
  const isFocused = useIsFocused();

  return (
    <View>
      {isFocused && <CelebrationHost />}
      <View
        role="tablist"
        style={[
          styles.bar,
          {borderColor: colors.border, paddingBottom: insets.bottom},
        ]}>
        {state.routes.map(({key, name}, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textMuted';

          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={name}
              accessibilityHint={`Tab ${index + 1} of ${state.routes.length}`}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}>
              {isSelected && (
                <View
                  style={[styles.indicator, {backgroundColor: colors.primary}]}
                />
              )}
              <Icon name={TAB_ICONS[name]} size={24} color={color} />
              <AppText variant="tabLabel" color={color} numberOfLines={1}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: 1},
  indicator: {
    position: 'absolute',
    top: -1,
    width: 32,
    height: 3,
    borderRadius: 2,
  },
  tab: {flex: 1, alignItems: 'center', gap: 1, paddingTop: 8, paddingBottom: 3},
});
