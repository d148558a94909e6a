import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { Card } from '../../ui/Card';
import { CopyButton } from '../../ui/CopyButton';
import { Text } from '../../ui/Text';
import type { Pro } from '../createPro';
import { isWorthKeeping } from '../entitlementRules';
import { codeText } from '../purchaseCode';

export const PurchaseCodeCard = observer(function PurchaseCodeCard({ pro }: { pro: Pro }) {
  const { purchase } = pro;
  const { current } = pro.entitlement;

  // An answer from the store can come with a new code.
  useEffect(() => void purchase.loadCode(), [purchase, current]);

  if (purchase.code === undefined || !isWorthKeeping(current)) return null;
  const code = codeText(purchase.code);
  return (
    <Card>
      <Text variant="label" role="heading">
        Your purchase code
      </Text>
      <Text variant="mono" selectable>
        {code}
      </Text>
      <Text variant="caption" tone="muted">
        Keep it safe and private. There is no account, so only this code brings Pro to a new phone.
      </Text>
      <CopyButton label="Copy code" text={code} />
    </Card>
  );
});
