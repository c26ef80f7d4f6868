import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {TextButton} from '../../components/TextButton';
import {describePlan} from '../../domain/planText';

export function PurchaseTerms({product}) {
  const navigation = useNavigation();

  return (
    <View>
      {product && (
        <AppText isCentered variant="footnote" color="textMuted">
          {describePlan(product).terms} Pro is optional.
        </AppText>
      )}
      <View style={styles.links}>
        <TextButton
          role="link"
          label="Terms"
          onPress={() => navigation.navigate('Legal', {documentId: 'terms'})}
        />
        <TextButton
          role="link"
          label="Privacy"
          onPress={() => navigation.navigate('Legal', {documentId: 'privacy'})}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', justifyContent: 'center', gap: 24},
});
