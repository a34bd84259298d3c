import { openDatabase } from '../db/openDatabase';
import type { Services } from '../platform/services';
import { GameStore } from './GameStore';
import { PlayerStore } from './PlayerStore';
import { SettingsStore } from './SettingsStore';
import { Storage } from './Storage';

export interface Stores {
  storage: Storage;
  settings: SettingsStore;
  games: GameStore;
  players: PlayerStore;
}

function getOrCreateDeviceId(settings: SettingsStore, services: Services): string {
  if (settings.getSettings().deviceId === '') {
    const result = settings.updateSetting('deviceId', services.ids.createId());
    if (!result.ok) throw new Error(`Cannot store the deviceId setting: ${result.failure.code}`);
  }
  return settings.getSettings().deviceId;
}

/** Rejects, with the file closed and unchanged, if the database cannot be opened or migrated. */
export async function openStores(services: Services): Promise<Stores> {
  const client = services.sqlite.openClient();
  try {
    const storage = new Storage(await openDatabase(client), services.errorReporter);
    const settings = new SettingsStore(storage);
    const games = new GameStore(storage, services, getOrCreateDeviceId(settings, services));
    return { storage, settings, games, players: new PlayerStore(storage, games, services) };
  } catch (error) {
    client.closeSync();
    throw error;
  }
}
