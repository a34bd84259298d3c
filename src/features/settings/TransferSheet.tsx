import Share from 'lucide-react-native/icons/share';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { match } from 'ts-pattern';

import { CANCELED } from '../../backup/batches';
import type { RestorePlan } from '../../backup/planRestore';
import { useServices } from '../../platform/ServicesContext';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { formatDate } from '../../ui/format';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { ExportSummary } from './ExportSummary';
import { Notice } from './Notice';
import { RestoreSummary } from './RestoreSummary';
import type { TransferController, TransferState } from './TransferController';
import { TransferProgress } from './TransferProgress';

const TITLES = {
  backup: { running: 'Backing up', exported: 'Backup ready', exportFailed: 'Couldn’t back up' },
  csv: {
    running: 'Exporting',
    exported: 'Spreadsheet ready',
    exportFailed: 'Couldn’t export',
  },
  restore: { running: 'Restoring' },
};

interface SheetContent {
  title: string;
  subtitle?: string;
  body: ReactNode;
  footer: ReactNode;
}

function formatBackupDate({ createdAt }: RestorePlan): string {
  return `Backup from ${formatDate(createdAt)}`;
}

function getSheetContent(state: TransferState, transfer: TransferController): SheetContent | null {
  const doneButton = <Button label="Done" onPress={() => transfer.close()} />;
  return match<TransferState, SheetContent | null>(state)
    .with({ status: 'idle' }, () => null)
    .with({ status: 'running' }, ({ kind, progress }) => ({
      title: TITLES[kind].running,
      body: <TransferProgress progress={progress} />,
      footer: <Button label="Stop" variant="secondary" onPress={() => transfer.close()} />,
    }))
    .with({ status: 'exported' }, ({ kind, output }) => ({
      title: TITLES[kind].exported,
      subtitle: output.file.name,
      body: <ExportSummary kind={kind} output={output} />,
      footer: (
        <Button
          label="Save or send"
          icon={Share}
          onPress={() => void transfer.shareExport(kind, output)}
        />
      ),
    }))
    .with({ status: 'exportFailed' }, ({ kind, failure }) => ({
      title: TITLES[kind].exportFailed,
      body: <Notice message={failure.message} />,
      footer: <Button label="Try again" onPress={() => void transfer.exportHistory(kind)} />,
    }))
    .with({ status: 'refused' }, ({ fileName, failure }) => ({
      title: 'Can’t restore this file',
      subtitle: fileName ?? undefined,
      body: (
        <>
          <Notice message={failure.message} />
          <Text color="textMuted">Nothing on this phone was changed.</Text>
        </>
      ),
      footer: <Button label="Choose another file" onPress={() => void transfer.previewRestore()} />,
    }))
    .with({ status: 'previewing' }, ({ plan }) => {
      const hasAdditions = plan.newGames.length + plan.newPlayers.length > 0;
      return {
        title: hasAdditions ? 'Restore this backup?' : 'Nothing to add',
        subtitle: formatBackupDate(plan),
        body: <RestoreSummary plan={plan} isApplied={false} />,
        footer: hasAdditions ? (
          <Button label="Restore" onPress={() => void transfer.confirmRestore(plan)} />
        ) : (
          doneButton
        ),
      };
    })
    .with({ status: 'restored' }, ({ plan }) => ({
      title: 'Backup restored',
      subtitle: formatBackupDate(plan),
      body: <RestoreSummary plan={plan} isApplied />,
      footer: doneButton,
    }))
    .with({ status: 'interrupted' }, ({ plan, failure }) => ({
      title: 'Restore stopped',
      subtitle: formatBackupDate(plan),
      body: (
        <>
          {failure !== CANCELED && <Notice message={failure.message} />}
          <Text color="textMuted">
            The games added so far are kept. Continue now, or restore the same file later to add the
            rest.
          </Text>
        </>
      ),
      footer: <Button label="Continue" onPress={() => void transfer.confirmRestore(plan)} />,
    }))
    .exhaustive();
}

/** One sheet for every state of `transfer`, so that it stays open from one step to the next. */
export function TransferSheet({ transfer }: { transfer: TransferController }): ReactNode {
  const { accessibility } = useServices();
  const state = useSyncExternalStore(transfer.subscribe, transfer.getState);
  const content = getSheetContent(state, transfer);
  const title = content?.title;

  useEffect(() => {
    if (title !== undefined) accessibility.announceText(title);
  }, [title, accessibility]);

  if (!content) return null;
  return (
    <BottomSheet {...content} onClose={() => transfer.close()}>
      <Column gap="md" style={styles.body}>
        {content.body}
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ body: { paddingTop: SPACING.sm } });
