import { startApp } from './src/app/startApp';
import { phonePlatform } from './src/phone/phonePlatform';
import { ServerPurchases } from './src/pro/ServerPurchases';
import { PURCHASE_SERVER_URL } from './src/pro/serverUrl';

const phone = phonePlatform();

startApp({ ...phone, purchases: new ServerPurchases(PURCHASE_SERVER_URL, phone) });
