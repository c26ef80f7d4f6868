import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {ScreenFooter} from '../../components/ScreenFooter';
import {useSaveToggle} from '../../hooks/useSaveToggle';
import {RADIUS, useTheme} from '../../theme';

export function DetailFooter({fragranceId, match}) {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {isSaved, toggleSaved} = useSaveToggle(fragranceId, match);

  return (
    <ScreenFooter hasBorder style={styles.footer}>
      <IconButton
        icon="export-variant"
        label="Share"
        color="primary"
        style={[styles.shareButton, {borderColor: colors.primary}]}
        onPress={() => navigation.navigate('Share', {fragranceId, match})}
      />
      <Button
        variant={isSaved ? 'outline' : 'action'}
        icon={isSaved ? 'heart' : 'heart-outline'}
        label={isSaved ? 'Saved to Wardrobe' : 'Save to Wardrobe'}
        style={styles.saveButton}
        onPress={toggleSaved}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  footer: {flexDirection: 'row'},
  shareButton: {width: 52, borderWidth: 1, borderRadius: RADIUS.button},
  saveButton: {flex: 1},
});
