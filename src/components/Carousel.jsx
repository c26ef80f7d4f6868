import {ScrollView} from 'react-native';
import {GUTTER} from '../theme';

/** Makes a ScrollView or FlatList a horizontal row that scrolls under its parent's gutters. */
export const CAROUSEL_PROPS = {
  horizontal: true,
  keyboardShouldPersistTaps: 'handled',
  showsHorizontalScrollIndicator: false,
  style: {flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER},
  contentContainerStyle: {gap: 8, paddingHorizontal: GUTTER},
};

export function Carousel({children}) {
  return <ScrollView {...CAROUSEL_PROPS}>{children}</ScrollView>;
}
