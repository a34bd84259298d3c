import type { GameState } from '../scoring/types';
import { useFeedback } from '../ui/useFeedback';

export function useExportGameCsv(): (state: GameState) => void {
  const { showError } = useFeedback();
  return () => showError('CSV export is not built yet.');
}
