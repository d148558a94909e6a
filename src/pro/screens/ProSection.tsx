import ExternalLink from 'lucide-react-native/icons/external-link';
import { observer } from 'mobx-react-lite';
import { Icon } from '../../ui/Icon';
import { Lamp } from '../../ui/Lamp';
import { Row } from '../../ui/Row';
import { useScreen } from '../../ui/ScreenContext';
import { Section } from '../../ui/Section';
import type { Pro } from '../createPro';
import { PurchaseCodeCard } from './PurchaseCodeCard';
import { PurchaseProblemNotice } from './PurchaseProblemNotice';
import { statusOf } from './status';

/** The part of Settings that is about the purchase. */
export const ProSection = observer(function ProSection({ pro }: { pro: Pro }) {
  const { navigation } = useScreen();
  const { entitlement, purchase } = pro;
  const { isPro, current } = entitlement;
  const { icon, lit, title, detail } = statusOf(entitlement);
  const openPaywall = (): void => navigation.open('Paywall', {});

  return (
    <>
      <Section title="Lanterm Pro">
        <Row leading={<Lamp icon={icon} lit={lit} />} title={title} detail={detail} />
        {!isPro && <Row title="Get Pro" tone="accent" onPress={openPaywall} />}
        {current.subscription !== 'none' && (
          <Row
            title="Manage or cancel subscription"
            trailing={<Icon icon={ExternalLink} tone="muted" />}
            disabled={purchase.state.kind === 'busy'}
            onPress={() => purchase.manageSubscription()}
          />
        )}
        {isPro && current.source !== 'lifetime' && (
          <Row title="Switch to lifetime" onPress={openPaywall} />
        )}
        <Row title="Restore purchases" onPress={() => navigation.open('RestorePurchase', {})} />
      </Section>
      <PurchaseProblemNotice purchase={purchase} />
      <PurchaseCodeCard pro={pro} />
    </>
  );
});
