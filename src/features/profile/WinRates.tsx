import type { ReactNode } from 'react';

import { GameBadge } from '../../components/art/GameArt';
import { GAME_CATALOG } from '../../components/gameCatalog';
import type { CategoryStatistics } from '../../scoring/statistics/categories';
import { formatCount, formatNumber } from '../../ui/format';
import { ProgressBar } from '../../ui/ProgressBar';
import { Section } from '../../ui/Section';
import { ThemeProvider } from '../../ui/ThemeProvider';
import { ExpandableCard } from './ExpandableCard';
import { formatPercent, getCategoryName } from './formatStatistics';
import { RecordRow } from './RecordRow';

function describeRecord(category: CategoryStatistics): string {
  const { type, winMode, gameCount, contestedCount, winCount } = category;
  const soloCount = gameCount - contestedCount;
  const parts =
    contestedCount === 0
      ? [formatCount(soloCount, 'solo game'), 'no opponent yet']
      : [
          `${formatCount(winCount, 'win')} in ${formatCount(contestedCount, 'game')}`,
          soloCount > 0 && `${formatNumber(soloCount)} solo`,
        ];
  // Distinguishes two custom categories that share a title.
  const mode = type === 'custom' && winMode === 'low' && 'lowest wins';
  return [...parts, mode].filter(Boolean).join(' · ');
}

export function WinRates({ categories }: { categories: CategoryStatistics[] }): ReactNode {
  return (
    <Section title="Win rate by game">
      <ExpandableCard
        items={categories}
        noun="games"
        renderItem={(category) => <WinRateRow category={category} />}
      />
    </Section>
  );
}

function WinRateRow({ category }: { category: CategoryStatistics }): ReactNode {
  const { type, winPercent } = category;
  const name = getCategoryName(category);
  const detail = describeRecord(category);
  const rate = formatPercent(winPercent);
  return (
    <ThemeProvider accent={GAME_CATALOG[type].accent}>
      <RecordRow
        label={`${name}, ${winPercent === null ? 'no' : rate} win rate, ${detail}`}
        leading={<GameBadge gameType={type} size={44} />}
        title={name}
        detail={detail}
        value={rate}
        bar={
          winPercent !== null && (
            <ProgressBar label={`${name} win rate`} fraction={winPercent / 100} height={6} />
          )
        }
      />
    </ThemeProvider>
  );
}
