import type { ScreenTable } from '../../ui/ScreenTable';

export const loginScreens: (...stores: unknown[]) => ScreenTable<never> = () => ({});
