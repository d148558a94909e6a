import { createEngine } from 'lanterm-engine/client/createEngine';
import { startApp } from '../../src/app/startApp';
import { systemClock } from '../../src/phone/systemClock';
import { fixedNetworkStatus } from '../fixedNetworkStatus';
import { createDemoPurchases } from '../purchases/createDemoPurchases';
import { appState, clipboard, dialogs, links, sharing } from './browserServices';
import { secrets, storage } from './browserStorage';
import { connectEngine } from './connectEngine';
import { createPreviewNavigator } from './navigator/createPreviewNavigator';
import { TerminalFrame } from './TerminalFrame';

async function main(): Promise<void> {
  const interfaces = await fetch('/interfaces');
  startApp({
    engine: createEngine(await connectEngine()),
    networkStatus: fixedNetworkStatus(await interfaces.json()),
    storage,
    secrets,
    purchases: createDemoPurchases(),
    navigator: createPreviewNavigator(),
    TerminalView: TerminalFrame,
    sharing,
    clipboard,
    dialogs,
    links,
    appState,
    clock: systemClock,
  });
}

void main();
