import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import type { ProFeature } from '../../platform/routes';
import type { Pro } from '../createPro';
import { awaitsPayment } from '../entitlementRules';
import { Confirmation } from './Confirmation';
import { PaymentWait } from './PaymentWait';
import { PlanChooser } from './PlanChooser';

interface Props {
  pro: Pro;
  feature?: ProFeature;
}

export const PaywallScreen = observer(function PaywallScreen({ pro, feature }: Props) {
  const { isPro, current } = pro.entitlement;
  // A subscriber comes here to move up to lifetime.
  const [cameAsPro] = useState(isPro);
  const hasBought = isPro && (!cameAsPro || current.source === 'lifetime');

  if (hasBought) return <Confirmation pro={pro} />;
  if (awaitsPayment(current)) return <PaymentWait pro={pro} />;
  return <PlanChooser pro={pro} feature={feature} />;
});
