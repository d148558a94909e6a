import { makeAutoObservable } from 'mobx';

/** What has gone wrong with storage, kept until the user has seen it. */
export class StorageProblems {
  messages: string[] = [];

  constructor() {
    makeAutoObservable(this);
  }

  report(message: string): void {
    if (!this.messages.includes(message)) this.messages.push(message);
  }

  dismiss(): void {
    this.messages = [];
  }
}
