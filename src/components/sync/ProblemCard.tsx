import type { ReactNode } from 'react';

import { useServices } from '../../platform/ServicesContext';
import type { TransportKind } from '../../sync/transport/types';
import { useFeedback } from '../../ui/useFeedback';
import { describeProblem } from './describeProblem';
import { NoticeActions } from './NoticeActions';
import { NoticeCard } from './NoticeCard';
import { TRANSPORTS } from './transportOptions';

interface ProblemCardProps {
  /** A `GuestProblem` or a `TransportFailureReason`. */
  problem: string;
  transport: TransportKind;
  onRetry?(): void;
  onChangeTransport?(transport: TransportKind): void;
}

/** Explains a connection problem and offers the steps that can fix it. */
export function ProblemCard({
  problem,
  transport,
  onRetry,
  onChangeTransport,
}: ProblemCardProps): ReactNode {
  const { system, errorReporter } = useServices();
  const { showError } = useFeedback();
  const { isFixedInSettings, isTransportSpecific, ...notice } = describeProblem(problem);
  const alternative = TRANSPORTS[TRANSPORTS[transport].alternative];

  function openSettings(): void {
    system.openAppSettings().catch((error: unknown) => {
      errorReporter.reportError(error);
      showError('Couldn’t open Settings. Open it from your home screen.');
    });
  }

  return (
    <NoticeCard {...notice}>
      <NoticeActions
        actions={[
          isFixedInSettings && { label: 'Open Settings', onPress: openSettings },
          problem !== 'unsupported' && onRetry && { label: 'Try again', onPress: onRetry },
          isTransportSpecific &&
            onChangeTransport && {
              label: `Use ${alternative.label}`,
              onPress: () => onChangeTransport(alternative.value),
            },
        ]}
      />
    </NoticeCard>
  );
}
