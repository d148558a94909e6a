import type { ScreenTable } from '../../ui/ScreenTable';

export const proScreens: (...stores: unknown[]) => ScreenTable<never> = () => ({});
