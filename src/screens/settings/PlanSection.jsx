import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';
import {Card} from '../../components/Card';
import {Divider} from '../../components/Divider';
import {ListRow, ListRowButton} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {PRODUCT_IDS} from '../../data/plans';
import {PLANS} from '../../domain/planText';
import {useRestorePurchases} from '../../hooks/useRestorePurchases';
import {useServices} from '../../hooks/useServices';
import {selectEntitlement, showToast} from '../../store';

export function PlanSection() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {billing} = useServices();
  const {isPro, productId} = useSelector(selectEntitlement);
  const {isRestoring, startRestore} = useRestorePurchases();
  const plan = Object.keys(PLANS).find(key => PRODUCT_IDS[key] === productId);

  function openSubscriptionManagement() {
    billing
      .openSubscriptionManagement()
      .catch(() => dispatch(showToast("Couldn't open your subscriptions")));
  }

  // Manage subscription is always shown: a lifetime or free user can still hold one that bills or is on hold.
  return (
    <Section title="Your plan">
      <Card>
        {isPro ? (
          <ListRow
            icon="crown-outline"
            title="Tincture Pro"
            subtitle={plan && `${PLANS[plan].name} plan`}
          />
        ) : (
          <ListRowButton
            icon="crown-outline"
            title="Free plan"
            subtitle="Get unlimited matches with Pro"
            onPress={() => navigation.navigate('Paywall', {reason: 'upgrade'})}
          />
        )}
        <Divider />
        <ListRowButton
          icon="credit-card-outline"
          title="Manage subscription"
          onPress={openSubscriptionManagement}
        />
        <Divider />
        <ListRowButton
          icon="restore"
          title={isRestoring ? 'Restoring…' : 'Restore purchases'}
          isDisabled={isRestoring}
          onPress={startRestore}
        />
      </Card>
    </Section>
  );
}
