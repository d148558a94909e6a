import { observer } from 'mobx-react-lite';
import { Button } from '../../ui/Button';
import { LampPanel } from '../../ui/LampPanel';
import { Screen } from '../../ui/Screen';
import { useScreen } from '../../ui/ScreenContext';
import type { Pro } from '../createPro';
import { PurchaseCodeCard } from './PurchaseCodeCard';
import { statusOf } from './status';

/** What the user has, now that they have bought or restored it. */
export const Confirmation = observer(function Confirmation({ pro }: { pro: Pro }) {
  const { navigation } = useScreen();
  return (
    <Screen footer={<Button kind="primary" label="Done" onPress={() => navigation.close()} />}>
      <LampPanel large {...statusOf(pro.entitlement)} />
      <PurchaseCodeCard pro={pro} />
    </Screen>
  );
});
