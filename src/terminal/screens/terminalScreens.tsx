import { Screen } from '../../ui/Screen';
import type { ScreenTable } from '../../ui/ScreenTable';

export const terminalScreens: (...stores: unknown[]) => ScreenTable<'Hosts'> = () => ({
  Hosts: { title: 'Hosts', render: () => <Screen>{null}</Screen> },
});
