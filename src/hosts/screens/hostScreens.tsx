import type { ScreenTable } from '../../ui/ScreenTable';

export const hostScreens: (...stores: unknown[]) => ScreenTable<never> = () => ({});
