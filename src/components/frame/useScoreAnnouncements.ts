import { useEffect, useRef } from 'react';

import { useServices } from '../../platform/ServicesContext';
import { useGame } from '../GameContext';
import { formatScore } from '../standings/rankedPlayers';

/** Tells a screen reader each score that changes, whichever phone changed it. */
export function useScoreAnnouncements(): void {
  const { accessibility } = useServices();
  const { rankedPlayers } = useGame();
  const previousPlayers = useRef(rankedPlayers);
  useEffect(() => {
    const changedPlayers = rankedPlayers.filter((player) =>
      previousPlayers.current.some(
        (previous) =>
          previous.seat === player.seat &&
          (previous.total !== player.total || previous.score !== player.score),
      ),
    );
    previousPlayers.current = rankedPlayers;
    if (changedPlayers.length === 0) return;
    accessibility.announceText(
      changedPlayers
        .map((player) =>
          [player.name, formatScore(player), player.detail].filter(Boolean).join(', '),
        )
        .join('. '),
    );
  }, [accessibility, rankedPlayers]);
}
