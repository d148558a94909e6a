import type { ScreenTable } from '../../ui/ScreenTable';
import type { Pro } from '../createPro';
import { PaywallScreen } from './PaywallScreen';
import { RestorePurchaseScreen } from './RestorePurchaseScreen';

export function proScreens({ pro }: { pro: Pro }): ScreenTable<'Paywall' | 'RestorePurchase'> {
  return {
    Paywall: {
      title: 'Lanterm Pro',
      modal: true,
      render: ({ feature }) => <PaywallScreen pro={pro} feature={feature} />,
    },
    RestorePurchase: {
      title: 'Restore purchases',
      render: () => <RestorePurchaseScreen pro={pro} />,
    },
  };
}
