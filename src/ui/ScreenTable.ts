import type { ReactElement } from 'react';
import type { RouteName, RouteParams } from '../platform/routes';

export interface ScreenEntry<Name extends RouteName> {
  title: string;
  modal?: boolean;
  render(params: RouteParams[Name]): ReactElement;
}

/** A feature's screens, each bound to the stores that it shows. */
export type ScreenTable<Names extends RouteName> = { [Name in Names]: ScreenEntry<Name> };
