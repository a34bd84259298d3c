import type { ScoreClass } from '../../scoring/games/golf/holeResult';

interface ScoreClassStyle {
  shortLabel: string;
  /** Carries ink text in both schemes. */
  color: string;
  /** The conventional scorecard mark. Par has none. */
  shape: 'circle' | 'square' | null;
  /** The second outline, for two or more strokes from par. */
  ringColor?: string;
}

export const SCORE_CLASS_STYLES: Record<ScoreClass, ScoreClassStyle> = {
  eagleOrBetter: { shortLabel: 'Eagle', color: '#FFC145', shape: 'circle', ringColor: '#C77C00' },
  birdie: { shortLabel: 'Birdie', color: '#FF9C8C', shape: 'circle' },
  par: { shortLabel: 'Par', color: '#5BD69B', shape: null },
  bogey: { shortLabel: 'Bogey', color: '#A9CEFF', shape: 'square' },
  doubleBogeyOrWorse: {
    shortLabel: 'Double+',
    color: '#6FA8F7',
    shape: 'square',
    ringColor: '#2F7DE8',
  },
};
