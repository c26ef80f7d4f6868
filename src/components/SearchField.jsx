import {StyleSheet, TextInput, View} from 'react-native';
import {FONTS, RADIUS, TOUCH_TARGET, useTheme} from '../theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

const MAX_QUERY_LENGTH = 100;

export function SearchField({label, placeholder, query, onChangeQuery}) {
  const {colors} = useTheme();

  return (
    <View
      style={[
        styles.field,
        {
          backgroundColor: colors.surfaceMuted,
          borderColor: colors.borderStrong,
        },
      ]}>
      <Icon name="magnify" color="textMuted" />
      <TextInput
        autoFocus
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        returnKeyType="search"
        value={query}
        style={[styles.input, {color: colors.text}]}
        onChangeText={onChangeQuery}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textMuted"
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
});
