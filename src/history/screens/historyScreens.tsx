import type { ScreenTable } from '../../ui/ScreenTable';
import type { History } from '../createHistory';
import { HistoryScreen } from './HistoryScreen';
import { ScanDetailScreen } from './ScanDetailScreen';

interface Stores {
  history: History;
}

export function historyScreens({ history }: Stores): ScreenTable<'History' | 'ScanDetail'> {
  return {
    History: { title: 'History', render: () => <HistoryScreen history={history} /> },
    ScanDetail: {
      title: 'Scan',
      render: ({ scanId }) => <ScanDetailScreen history={history} scanId={scanId} />,
    },
  };
}
