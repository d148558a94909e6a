import { Screen } from '../../ui/Screen';
import type { ScreenTable } from '../../ui/ScreenTable';

export const historyScreens: (...stores: unknown[]) => ScreenTable<'History'> = () => ({
  History: { title: 'History', render: () => <Screen>{null}</Screen> },
});
