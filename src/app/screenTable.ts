import { deviceScreens } from '../devices/screens/deviceScreens';
import { historyScreens } from '../history/screens/historyScreens';
import { hostScreens } from '../hosts/screens/hostScreens';
import { loginScreens } from '../login/screens/loginScreens';
import type { Platform } from '../platform/Platform';
import type { RouteName } from '../platform/routes';
import { proScreens } from '../pro/screens/proScreens';
import { settingsScreens } from '../settings/screens/settingsScreens';
import { terminalScreens } from '../terminal/screens/terminalScreens';
import { toolScreens } from '../tools/screens/toolScreens';
import type { ScreenTable } from '../ui/ScreenTable';
import type { App } from './createApp';

export function screenTable(app: App, platform: Platform): ScreenTable<RouteName> {
  return {
    ...deviceScreens(app),
    ...toolScreens(app),
    ...hostScreens(app),
    ...loginScreens(app),
    ...terminalScreens(app, platform.TerminalView),
    ...historyScreens(app),
    ...proScreens(app),
    ...settingsScreens(app),
  };
}
