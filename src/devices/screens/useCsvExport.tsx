import { useState, type ReactNode } from 'react';
import { Notice } from '../../ui/Notice';
import { useScreen } from '../../ui/ScreenContext';
import type { ExportResult } from '../exportCsv';

interface CsvExport {
  start(): Promise<void>;
  failureNotice: ReactNode;
}

/** Runs an export, and opens the paywall if it is refused. */
export function useCsvExport(exportCsv: () => Promise<ExportResult>): CsvExport {
  const { navigation } = useScreen();
  const [hasFailed, setHasFailed] = useState(false);

  async function start(): Promise<void> {
    const result = await exportCsv();
    setHasFailed(result === 'failed');
    if (result === 'needsPro') navigation.open('Paywall', { feature: 'export' });
  }

  const failureNotice = hasFailed && (
    <Notice
      kind="error"
      title="The file could not be shared."
      detail="Check that this phone has free space, then try again."
    />
  );
  return { start, failureNotice };
}
