import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useScreen } from '../../ui/ScreenContext';
import type { ExportResult } from '../exportCsv';

export function ExportButton({ onExport }: { onExport(): Promise<ExportResult> }): ReactElement {
  const { navigation } = useScreen();
  const [result, setResult] = useState<ExportResult>();

  async function exportCsv(): Promise<void> {
    const outcome = await onExport();
    setResult(outcome);
    if (outcome === 'needsPro') navigation.open('Paywall', { feature: 'export' });
  }

  return (
    <>
      {result === 'failed' && (
        <Notice
          kind="error"
          title="The file could not be shared."
          detail="Check that this phone has free space, then try again."
        />
      )}
      <Button label="Export CSV" icon={Share} onPress={exportCsv} />
    </>
  );
}
