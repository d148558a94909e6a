import { Listeners } from './Listeners';

export class FakeAppState {
  private visibility = 'active';
  private listeners = new Listeners();

  current = () => this.visibility;

  onChange = this.listeners.add;

  set(visibility) {
    this.visibility = visibility;
    this.listeners.tell(visibility);
  }
}
