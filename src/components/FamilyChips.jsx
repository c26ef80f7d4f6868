import {StyleSheet} from 'react-native';
import {capitalizeText} from '../domain/formatting';
import {FAMILY_STYLES} from '../theme';
import {Chip} from './Chip';
import {ChipGroup} from './ChipGroup';

export function FamilyChips({families, style}) {
  return (
    <ChipGroup style={[styles.group, style]}>
      {families.map(family => (
        <Chip
          key={family}
          label={capitalizeText(family)}
          dotColor={FAMILY_STYLES[family].color}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  group: {rowGap: 8},
});
