// What debug builds load: the real phone, but for purchases that cost nothing.
import { startApp } from '../src/app/startApp';
import { phonePlatform } from '../src/phone/phonePlatform';
import { createDemoPurchases } from './purchases/createDemoPurchases';

startApp({ ...phonePlatform(), purchases: createDemoPurchases() });
