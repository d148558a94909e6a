import { Listeners } from './Listeners';

export class FakePurchases {
  private listeners = new Listeners();

  onUpdate = this.listeners.add;

  /** The store announces that the user has Pro for life. */
  grantPro() {
    this.listeners.tell({ source: 'lifetime' });
  }

  /** The store announces that Pro has ended. */
  lapse() {
    this.listeners.tell({ source: 'none' });
  }
}
