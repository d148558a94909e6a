import { observer } from 'mobx-react-lite';
import { Button } from '../../ui/Button';
import { LampPanel } from '../../ui/LampPanel';
import { Screen } from '../../ui/Screen';
import type { Pro } from '../createPro';
import { ProblemNotice } from './ProblemNotice';
import { PurchaseCodeCard } from './PurchaseCodeCard';
import { PurchaseProblemNotice } from './PurchaseProblemNotice';
import { PAYMENT_STATUS } from './status';

/** The wait for the user to pay in the browser, or for their bank to confirm it. */
export const PaymentWait = observer(function PaymentWait({ pro }: { pro: Pro }) {
  const { entitlement, purchase } = pro;
  const atCheckout = entitlement.current.payment === 'atCheckout';

  const footer = (
    <>
      {entitlement.check === 'failed' ? (
        <ProblemNotice problem="unavailable" />
      ) : (
        <PurchaseProblemNotice purchase={purchase} />
      )}
      <Button
        kind="primary"
        label="Check for my payment"
        busy={entitlement.check === 'running'}
        onPress={() => entitlement.verify()}
      />
      {atCheckout && (
        <Button
          kind="quiet"
          label="Cancel checkout"
          busy={purchase.state.kind === 'busy'}
          onPress={() => purchase.cancelCheckout()}
        />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <LampPanel {...PAYMENT_STATUS[atCheckout ? 'atCheckout' : 'processing']} />
      {!atCheckout && <PurchaseCodeCard pro={pro} />}
    </Screen>
  );
});
