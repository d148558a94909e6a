import { Screen } from '../../ui/Screen';
import type { ScreenTable } from '../../ui/ScreenTable';

export const deviceScreens: (...stores: unknown[]) => ScreenTable<'Devices'> = () => ({
  Devices: { title: 'Devices', render: () => <Screen>{null}</Screen> },
});
