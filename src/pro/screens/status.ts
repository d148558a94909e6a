import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Flame from 'lucide-react-native/icons/flame';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { EntitlementStore } from '../EntitlementStore';
import { planSummary } from '../planText';

export interface Status {
  icon: LucideIcon;
  title: string;
  detail: string;
  lit?: boolean;
}

export const PAYMENT_STATUS = {
  atCheckout: {
    icon: ExternalLink,
    title: 'Finish in your browser',
    detail: 'Come back when you have paid, and Pro turns on. It is safe to close Lanterm.',
  },
  processing: {
    icon: Hourglass,
    title: 'Your payment is on its way',
    detail: 'A bank can take some days to confirm it. Your plan starts when it does.',
  },
  failed: {
    icon: CreditCard,
    title: 'Your last payment did not go through',
    detail: 'It was declined, refunded or disputed, so Pro is off.',
  },
} satisfies Record<string, Status>;

const UNCONFIRMED: Status = {
  icon: CloudOff,
  title: 'Pro is paused',
  detail: 'Your purchase has not been confirmed for 7 days. Go online and tap Restore purchases.',
};

const FREE: Status = { icon: Flame, title: 'Free plan', detail: 'Scanning is always free.' };

/** Where the user stands, in a title and a sentence. */
export function statusOf({ isPro, isUnconfirmed, current }: EntitlementStore): Status {
  if (isPro) return { icon: Check, title: 'Pro is on', detail: planSummary(current), lit: true };
  if (isUnconfirmed) return UNCONFIRMED;
  return current.payment === 'settled' ? FREE : PAYMENT_STATUS[current.payment];
}
