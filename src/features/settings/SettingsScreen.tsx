import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState, type ReactNode } from 'react';

import type { Database } from '../../db/database';
import { countGames } from '../../db/historyRepository';
import { countPlayers } from '../../db/playerRepository';
import { useServices } from '../../platform/ServicesContext';
import { useStores } from '../../store/StoresContext';
import { useQuery } from '../../store/useQuery';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Icon } from '../../ui/Icon';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { AboutCard } from './AboutCard';
import { HistoryCard } from './HistoryCard';
import { PreferencesCard } from './PreferencesCard';
import { TransferController } from './TransferController';
import { TransferSheet } from './TransferSheet';

function selectCounts(database: Database): { gameCount: number; playerCount: number } {
  return { gameCount: countGames(database, 'all'), playerCount: countPlayers(database) };
}

export function SettingsScreen(): ReactNode {
  const stores = useStores();
  const services = useServices();
  const { gameCount, playerCount } = useQuery(selectCounts);
  const [transfer] = useState(() => new TransferController(stores, services));
  useEffect(() => () => transfer.close(), [transfer]);

  const chevron = <Icon icon={ChevronRight} color="textMuted" size={20} />;
  return (
    <Screen
      header={<Header title="Settings" />}
      footer={
        gameCount + playerCount === 0 ? (
          <Button
            label="Choose a backup"
            icon={ArchiveRestore}
            flex={1}
            onPress={() => void transfer.previewRestore()}
          />
        ) : (
          <Button
            label="Back up"
            icon={ShieldCheck}
            flex={1}
            onPress={() => void transfer.exportHistory('backup')}
          />
        )
      }
    >
      <HistoryCard gameCount={gameCount} playerCount={playerCount} />
      <Card gap="xs">
        <ListRow
          label="Restore a backup"
          description="Adds its games to yours"
          icon={ArchiveRestore}
          trailing={chevron}
          onPress={() => void transfer.previewRestore()}
        />
        <ListRow
          label="Export CSV"
          description="All results in a spreadsheet"
          icon={FileSpreadsheet}
          trailing={chevron}
          isDisabled={gameCount === 0}
          onPress={() => void transfer.exportHistory('csv')}
        />
      </Card>
      <PreferencesCard />
      <AboutCard />
      <TransferSheet transfer={transfer} />
    </Screen>
  );
}
