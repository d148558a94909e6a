import { makeObservable, observableRef, runInAction } from 'mobx';
import { z } from 'zod';
import type { Collection } from '../storage/Collection';
import type { Records } from '../storage/Records';

const settingsSchema = z.object({
  monitorIntervalSec: z.int().min(30).max(600),
  monitoring: z.boolean(),
  biometricLock: z.boolean(),
  onboarded: z.boolean(),
  terminalFontSize: z.int().positive(),
});

export type Settings = z.infer<typeof settingsSchema>;

const DEFAULTS: Settings = {
  monitorIntervalSec: 60,
  monitoring: false,
  biometricLock: true,
  onboarded: false,
  terminalFontSize: 13,
};

const RECORD_ID = 'settings';

export class SettingsStore {
  private values = DEFAULTS;
  private readonly saved: Collection<Settings>;

  constructor(records: Records) {
    makeObservable<SettingsStore, 'values'>(this, { values: observableRef });
    this.saved = records.collection({
      name: 'settings',
      label: 'settings',
      schema: settingsSchema,
    });
  }

  get monitorIntervalSec(): number {
    return this.values.monitorIntervalSec;
  }

  get monitoring(): boolean {
    return this.values.monitoring;
  }

  get biometricLock(): boolean {
    return this.values.biometricLock;
  }

  get onboarded(): boolean {
    return this.values.onboarded;
  }

  get terminalFontSize(): number {
    return this.values.terminalFontSize;
  }

  async load(): Promise<void> {
    const values = await this.saved.read(RECORD_ID);
    runInAction(() => (this.values = values ?? DEFAULTS));
  }

  /** Takes effect at once, and answers whether it was also saved. Throws on a value out of range. */
  update(changes: Partial<Settings>): Promise<boolean> {
    const values = settingsSchema.parse({ ...this.values, ...changes });
    runInAction(() => (this.values = values));
    return this.saved.write(RECORD_ID, values);
  }

  /** Onboarding is for the first launch only, so it does not come back. */
  async clear(): Promise<void> {
    await this.saved.clear();
    await this.update({ ...DEFAULTS, onboarded: this.onboarded });
  }
}
