import Database from 'lucide-react-native/icons/database';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import type { Services } from '../../platform/services';
import { useServices } from '../../platform/ServicesContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { useShowToast } from '../../ui/ToastProvider';

const UNKNOWN_CAUSE_TEXT = {
  title: 'Can’t open your scores',
  message:
    'Nothing was deleted. Check your phone’s free space, then retry. Before you reinstall the app, share the data file to keep a copy.',
};

const NEWER_SCHEMA_TEXT = {
  title: 'Update Scorekeeper',
  message:
    'Your scores were saved by a newer version of the app. They are unchanged, and will open once you update.',
};

interface RecoveryScreenProps {
  isSchemaNewer?: boolean;
  /** Resolves to whether the database opened. */
  onRetry(): Promise<boolean>;
}

async function shareRawFile({ sqlite, sharing }: Services): Promise<void> {
  const uri = await sqlite.exportRawFile();
  await sharing.shareFile({ uri, type: 'binary', title: 'Scorekeeper data file' });
}

/** Replaces the app when the database cannot be opened, so it has no stores or navigation. */
export function RecoveryScreen({ isSchemaNewer, onRetry }: RecoveryScreenProps): ReactNode {
  const services = useServices();
  const showToast = useShowToast();
  const [isRetrying, setIsRetrying] = useState(false);

  async function handleRetry(): Promise<void> {
    setIsRetrying(true);
    showToast(null);
    if (await onRetry()) return;
    setIsRetrying(false);
    showToast({ message: 'Your scores still can’t be opened.', isError: true });
  }

  function handleShare(): void {
    shareRawFile(services).catch((error: unknown) => {
      services.errorReporter.reportError(error);
      showToast({ message: 'Couldn’t share the data file. Try again.', isError: true });
    });
  }

  return (
    <Screen
      footer={
        <Column gap="sm" fill>
          <Button label="Share data file" variant="secondary" icon={Share} onPress={handleShare} />
          <Button
            label="Retry"
            icon={RotateCw}
            isDisabled={isRetrying}
            onPress={() => void handleRetry()}
          />
        </Column>
      }
    >
      <EmptyState icon={Database} {...(isSchemaNewer ? NEWER_SCHEMA_TEXT : UNKNOWN_CAUSE_TEXT)} />
    </Screen>
  );
}
