import { Screen } from '../../ui/Screen';
import type { ScreenTable } from '../../ui/ScreenTable';

export const toolScreens: (...stores: unknown[]) => ScreenTable<'Tools'> = () => ({
  Tools: { title: 'Tools', render: () => <Screen>{null}</Screen> },
});
