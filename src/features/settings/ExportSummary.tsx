import type { ReactNode } from 'react';

import type { HistoryExport } from '../../backup/exportedFile';
import { formatCount } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { CountTile } from './CountTile';
import { formatGameLabel, Notice } from './Notice';
import type { ExportKind } from './TransferController';

const ADVICE: Record<ExportKind, string> = {
  backup: 'Keep it somewhere other than this phone, such as your cloud drive or your email.',
  csv: 'It opens in any spreadsheet app. To move your games to a new phone, back up.',
};

function SkippedItems({ noun, items }: { noun: string; items: string[] }): ReactNode {
  if (items.length === 0) return null;
  const message = `Left out ${formatCount(items.length, noun)} that can’t be read`;
  return <Notice message={message} items={items} />;
}

interface ExportSummaryProps {
  kind: ExportKind;
  output: HistoryExport;
}

export function ExportSummary({ kind, output }: ExportSummaryProps): ReactNode {
  return (
    <>
      <Row>
        <CountTile count={output.gameCount} noun="game" suffix="in this file" />
        {output.playerCount !== null && (
          <CountTile count={output.playerCount} noun="player" suffix="in this file" />
        )}
      </Row>
      <SkippedItems noun="game" items={output.skippedGames.map(formatGameLabel)} />
      <SkippedItems noun="player" items={output.skippedPlayerNames} />
      <Text color="textMuted">{ADVICE[kind]}</Text>
    </>
  );
}
