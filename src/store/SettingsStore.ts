import { boolean, number, object, string, type InferType } from 'yup';

import { selectSettingValues, upsertSettingValue } from '../db/settingsRepository';
import type { Result } from '../scoring/result';
import { Listeners } from './Listeners';
import type { Storage } from './Storage';

const settingsSchema = object({
  theme: string()
    .oneOf(['system', 'light', 'dark'] as const)
    .default('system'),
  isVibrationEnabled: boolean().default(true),
  isKeepAwakeEnabled: boolean().default(true),
  dieCount: number().default(2),
  /** The name that this device last gave when it joined a game. */
  guestName: string().default(''),
  /** Identifies this installation as the author of round entries. Empty until first launch. */
  deviceId: string().default(''),
});

export type Settings = InferType<typeof settingsSchema>;

export class SettingsStore {
  private readonly listeners = new Listeners();
  private settings: Settings;

  readonly subscribe = this.listeners.subscribe;

  constructor(private readonly storage: Storage) {
    this.settings = settingsSchema.cast(selectSettingValues(storage.database));
  }

  readonly getSettings = (): Settings => this.settings;

  updateSetting<Key extends keyof Settings>(key: Key, value: Settings[Key]): Result {
    const result = this.storage.runWrite((database) => upsertSettingValue(database, key, value));
    if (result.ok) {
      this.settings = { ...this.settings, [key]: value };
      this.listeners.notifyAll();
    }
    return result;
  }
}
