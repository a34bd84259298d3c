import type { ReactNode } from 'react';

import type { RestorePlan } from '../../backup/planRestore';
import { formatCount } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { CountTile } from './CountTile';
import { formatGameLabel, Notice } from './Notice';

interface RestoreSummaryProps {
  plan: RestorePlan;
  /** False for the preview. */
  isApplied: boolean;
}

export function RestoreSummary({ plan, isApplied }: RestoreSummaryProps): ReactNode {
  const { newGames, newPlayers, identicalGameCount, differingGames } = plan;
  const suffix = isApplied ? 'added' : 'to add';
  // Deleted players are restored for their games, but no list shows them.
  const listedPlayers = newPlayers.filter(({ localPlayer }) => localPlayer.deletedAt === null);
  const renamedPlayers = newPlayers
    .filter(({ backupPlayer, localPlayer }) => backupPlayer.name !== localPlayer.name)
    .map(({ backupPlayer, localPlayer }) => `${backupPlayer.name} becomes ${localPlayer.name}`);
  const sentences = [
    identicalGameCount > 0 &&
      `${formatCount(identicalGameCount, 'game is', 'games are')} already on this phone.`,
    isApplied
      ? 'Find your games in History.'
      : 'Restoring never replaces or deletes anything here.',
  ];
  return (
    <>
      <Row>
        <CountTile count={newGames.length} noun="game" suffix={suffix} />
        <CountTile count={listedPlayers.length} noun="player" suffix={suffix} />
      </Row>
      <Text color="textMuted">{sentences.filter(Boolean).join(' ')}</Text>
      {differingGames.length > 0 && (
        <Notice
          message={`${formatCount(differingGames.length, 'game differs', 'games differ')} from the backup`}
          items={differingGames.map(formatGameLabel)}
          hint="This phone’s copy is kept. To use the backup’s copy, delete the game in History and restore again."
        />
      )}
      {renamedPlayers.length > 0 && (
        <Notice message="Someone else here has the same name" items={renamedPlayers} />
      )}
    </>
  );
}
