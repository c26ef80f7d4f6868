import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LightStatusBar} from '../../components/LightStatusBar';
import {Notice} from '../../components/Notice';
import {Screen, ScreenBody} from '../../components/Screen';
import {ScreenFooter} from '../../components/ScreenFooter';
import {HeaderTextButton, ScreenHeader} from '../../components/ScreenHeader';
import {describePlan} from '../../domain/planText';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useRestorePurchases} from '../../hooks/useRestorePurchases';
import {
  abandonPurchase,
  purchasePro,
  saveFragrance,
  selectIsPro,
  showToast,
} from '../../store';
import {HERO_GRADIENT} from '../../theme';
import {PaywallHero} from './PaywallHero';
import {PlanList, PlanListPlaceholder} from './PlanList';
import {PurchaseTerms} from './PurchaseTerms';
import {useProducts} from './useProducts';

const PENDING_TITLE = 'Waiting for approval.';

/** Once the user has Pro, by any route, continues the action that opened the Paywall. */
function useBlockedAction(navigation, {reason, pendingSave}) {
  const dispatch = useDispatch();
  const isPro = useSelector(selectIsPro);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isPro || !isFocused) {
      return;
    }
    if (pendingSave) {
      dispatch(saveFragrance(pendingSave));
    }
    if (reason === 'quota') {
      navigation.replace('Capture');
    } else {
      navigation.goBack();
    }
  }, [dispatch, isFocused, isPro, navigation, pendingSave, reason]);
}

export function PaywallScreen({navigation, route}) {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const {status, products, loadProducts} = useProducts();
  const {isRestoring, startRestore} = useRestorePurchases();
  const [selectedId, setSelectedId] = useState(null);
  const [purchaseStatus, setPurchaseStatus] = useState(null);
  const product = products.find(({id}) => id === selectedId) ?? products[0];
  const isPurchasing = purchaseStatus === 'purchasing';
  useBlockedAction(navigation, route.params);
  useAnnouncement(purchaseStatus === 'pending' && PENDING_TITLE);
  useEffect(() => () => dispatch(abandonPurchase()), [dispatch]);

  async function purchaseProduct() {
    setPurchaseStatus('purchasing');
    const result = await dispatch(purchasePro(product.id));
    setPurchaseStatus(result);
    if (result === 'purchased') {
      dispatch(showToast('Welcome to Tincture Pro'));
    } else if (result === 'cancelled' && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen isFullBleed>
      <LightStatusBar />
      <View style={[styles.header, {paddingTop: insets.top}]}>
        <ScreenHeader isModal color="onHero">
          <HeaderTextButton
            label={isRestoring ? 'Restoring…' : 'Restore'}
            color="onHero"

            disabled={isRestoring || isPurchasing}
            onPress={startRestore}
          />
        </ScreenHeader>
      </View>
      <ScreenBody bounces={false} style={styles.body}>
        <PaywallHero reason={route.params.reason} />
        {status === 'loading' && <PlanListPlaceholder />}
        {status === 'unavailable' && (
          <EmptyState
            isAnnounced
            icon="store-alert-outline"
            title="The store isn't available"
            message="Check your connection and try again. Tincture's free features keep working."
          />
        )}
        {product && (
          <PlanList
            products={products}
            selectedId={product.id}
            isDisabled={isPurchasing}
            onSelect={setSelectedId}
          />
        )}
        {isLargeText && <PurchaseTerms product={product} />}
      </ScreenBody>
      <ScreenFooter
        hasBorder
        style={!isLargeText && {paddingBottom: insets.bottom}}>
        {purchaseStatus === 'pending' && (
          <Notice
            icon="timer-sand"
            title={PENDING_TITLE}
            message="Pro unlocks as soon as the store confirms your purchase."
          />
        )}
        {product && (
          <Button
            label={describePlan(product).purchaseLabel}
            isLoading={isPurchasing}
            isDisabled={isRestoring}
            onPress={purchaseProduct}
          />
        )}
        {status === 'loading' && <Button isDisabled label="Loading plans" />}
        {status === 'unavailable' && (
          <Button label="Retry" onPress={loadProducts} />
        )}
        {!isLargeText && <PurchaseTerms product={product} />}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {backgroundColor: HERO_GRADIENT[0]},
  body: {paddingTop: 0, paddingBottom: 12},
});
