import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Product, ProductId } from '../../platform/PurchaseProvider';
import type { ProFeature } from '../../platform/routes';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useScreen } from '../../ui/ScreenContext';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import type { Pro } from '../createPro';
import { isOverdue } from '../entitlementRules';
import { buyLabel, saving, terms } from '../planText';
import { BenefitsPanel } from './BenefitsPanel';
import { PlanCard } from './PlanCard';
import { ProblemNotice } from './ProblemNotice';
import { PurchaseProblemNotice } from './PurchaseProblemNotice';
import { statusOf } from './status';

interface Props {
  pro: Pro;
  feature?: ProFeature;
}

export const PlanChooser = observer(function PlanChooser({ pro, feature }: Props) {
  const { navigation } = useScreen();
  const { purchase } = pro;
  const { offers } = purchase;
  const [chosenId, setChosenId] = useState<ProductId>();
  const chosen = offers.find(offer => offer.id === chosenId) ?? offers[0];

  useEffect(() => void purchase.loadProducts(), [purchase]);

  return (
    <Screen footer={<BuyFooter pro={pro} product={chosen} />}>
      <WhyProIsOff pro={pro} />
      <BenefitsPanel feature={feature} isSubscriber={pro.entitlement.isPro} />
      <View role="radiogroup" aria-label="Plan" style={styles.plans}>
        {offers.map(offer => (
          <PlanCard
            key={offer.id}
            product={offer}
            badge={saving(offer, offers)}
            chosen={offer === chosen}
            onChoose={() => setChosenId(offer.id)}
          />
        ))}
      </View>
      <Button
        kind="quiet"
        label="Restore purchases"
        onPress={() => navigation.open('RestorePurchase', {})}
      />
      <Text variant="caption" tone="muted" centred>
        You pay through Stripe in your browser, with no account. Scanning stays free.
      </Text>
    </Screen>
  );
});

/** Someone who has paid before may need to mend that purchase rather than make another. */
const WhyProIsOff = observer(function WhyProIsOff({ pro }: { pro: Pro }) {
  const { isPro, isUnconfirmed, current } = pro.entitlement;
  const paymentFailed = !isPro && current.payment === 'failed';
  if (!paymentFailed && !isUnconfirmed) return null;
  return (
    <Notice {...statusOf(pro.entitlement)}>
      {isOverdue(current) && (
        <Button label="Update payment method" onPress={() => pro.purchase.manageSubscription()} />
      )}
    </Notice>
  );
});

const BuyFooter = observer(function BuyFooter({ pro, product }: { pro: Pro; product?: Product }) {
  const { purchase, entitlement } = pro;
  if (purchase.catalogue.kind === 'unavailable') {
    return (
      <>
        <ProblemNotice problem="unavailable" />
        <Button kind="primary" label="Try again" onPress={() => purchase.loadProducts()} />
      </>
    );
  }
  return (
    <>
      <PurchaseProblemNotice purchase={purchase} />
      <Button
        kind="primary"
        label={product ? buyLabel(product) : 'Loading prices'}
        busy={!product || purchase.state.kind === 'busy'}
        onPress={() => product && purchase.buy(product.id)}
      />
      {product && (
        <Text variant="caption" tone="muted" centred>
          {terms(product, entitlement.current)}
        </Text>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  plans: { gap: SPACE.s },
});
