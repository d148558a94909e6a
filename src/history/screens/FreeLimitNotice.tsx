import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { counted } from '../../text/numberText';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useScreen } from '../../ui/ScreenContext';
import { FREE_SCAN_COUNT } from '../HistoryStore';

export function FreeLimitNotice({ hiddenCount }: { hiddenCount: number }): ReactElement {
  const { navigation } = useScreen();
  const older = hiddenCount > 0 ? counted(hiddenCount, 'older scan') : 'older scans too';
  return (
    <Notice
      icon={Lock}
      title={`The free plan shows your latest ${FREE_SCAN_COUNT} scans.`}
      detail={`This phone keeps ${older}. Pro shows your full history.`}
    >
      <Button
        label="See Pro plans"
        onPress={() => navigation.open('Paywall', { feature: 'history' })}
      />
    </Notice>
  );
}
