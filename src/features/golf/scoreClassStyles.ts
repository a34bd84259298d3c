import type { ScoreClass } from '../../scoring/games/golf/holeResult';

interface ScoreClassStyle {
  shortLabel: string;
  /** Carries ink text in both schemes. */
  color: string;
  /** The conventional scorecard mark. Par has none. */
  shape: 'circle' | 'square' | null;
  isDoubled: boolean;
}

export const SCORE_CLASS_STYLES: Record<ScoreClass, ScoreClassStyle> = {
  eagleOrBetter: { shortLabel: 'Eagle', color: '#FFC145', shape: 'circle', isDoubled: true },
  birdie: { shortLabel: 'Birdie', color: '#FF9C8C', shape: 'circle', isDoubled: false },
  par: { shortLabel: 'Par', color: '#5BD69B', shape: null, isDoubled: false },
  bogey: { shortLabel: 'Bogey', color: '#A9CEFF', shape: 'square', isDoubled: false },
  doubleBogeyOrWorse: { shortLabel: 'Double+', color: '#6FA8F7', shape: 'square', isDoubled: true },
};
