import { createGameCsv } from '../backup/csvExport';
import { shareExportedFile } from '../backup/exportedFile';
import { useServices } from '../platform/ServicesContext';
import type { GameState } from '../scoring/types';
import { useFeedback } from '../ui/useFeedback';

/** Returns a function that offers a game's scorecard to the share sheet as a CSV file. */
export function useExportGameCsv(): (state: GameState) => void {
  const services = useServices();
  const { checkResult } = useFeedback();
  return (state) => void shareExportedFile(services, createGameCsv(state)).then(checkResult);
}
