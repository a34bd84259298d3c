import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactNode } from 'react';

import type { RejectedEntry, UndeliveredEntry } from '../../sync/status';
import { useGuestStatus, useSync, useUndeliveredEntries } from '../../sync/SyncContext';
import { Dialog } from '../../ui/Dialog';
import { formatCount } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { useFeedback } from '../../ui/useFeedback';
import { useGame } from '../GameContext';
import { isFollowing } from './describeFollowing';
import { describeRowChange } from './describeRowChange';
import { NoticeActions } from './NoticeActions';
import { NoticeCard } from './NoticeCard';

/** Shows the entries of the current game that the host rejected or has not received. */
export function UndeliveredEntryCards(): ReactNode {
  const { pending, rejected } = useUndeliveredEntries(useGame().state.game.id);
  return (
    <>
      {rejected.map((entry) => (
        <RejectedEntryCard key={entry.id} entry={entry} />
      ))}
      {pending.length > 0 && <PendingEntriesCard entries={pending} />}
    </>
  );
}

function RejectedEntryCard({ entry }: { entry: RejectedEntry }): ReactNode {
  const styles = useStyles();
  const { game, players } = useGame().state;
  const { joinedGames } = useSync();
  const { checkResult } = useFeedback();
  const { id, changes, failure } = entry;
  const isActive = game.status === 'active';
  const canResubmit = isActive && changes.length > 0;

  function getNextStep(): string {
    if (changes.length === 0) return ' The game now has the same score as yours.';
    return isActive ? '' : ' The host can reopen the game to add it.';
  }

  return (
    <NoticeCard
      icon={CircleAlert}
      title="Your entry wasn’t counted"
      message={`${failure.message}${getNextStep()}`}
    >
      {changes.map((change) => {
        const { subject, before, after } = describeRowChange(change, players);
        return (
          <Column key={subject} gap="xs" style={styles.change}>
            <Text weight="semibold">{subject}</Text>
            <Row style={styles.values}>
              <LabeledValue label="In the game" value={before} />
              <LabeledValue label="Yours" value={after} />
            </Row>
          </Column>
        );
      })}
      <NoticeActions
        actions={[
          {
            label: canResubmit ? 'Keep theirs' : 'Dismiss',
            onPress: () => checkResult(joinedGames.dismissRejection(game.id, id)),
          },
          canResubmit && {
            label: 'Enter mine',
            onPress: () => checkResult(joinedGames.resubmitRejection(game.id, id)),
          },
        ]}
      />
    </NoticeCard>
  );
}

function LabeledValue({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column fill accessible aria-label={`${label}: ${value}`}>
      <Text variant="caption" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
      <Text variant={value.length > 9 ? 'body' : 'heading'} weight="bold">
        {value}
      </Text>
    </Column>
  );
}

function PendingEntriesCard({ entries }: { entries: UndeliveredEntry[] }): ReactNode {
  const styles = useStyles();
  const { game, players } = useGame().state;
  const { joinedGames } = useSync();
  const { checkResult } = useFeedback();
  const [isConfirming, setIsConfirming] = useState(false);
  const { session } = useGuestStatus();
  const countText = formatCount(entries.length, 'entry', 'entries');
  const isActive = game.status === 'active';
  const isDeliveryExpected = isActive && session?.gameId === game.id && isFollowing(session);
  return (
    <NoticeCard
      icon={Hourglass}
      title={isActive ? `${countText} waiting to be sent` : `${countText} not counted`}
      message={
        isActive
          ? 'Saved here until the host is back.'
          : 'The game ended before the host heard from this phone.'
      }
    >
      <Column gap="xs" style={styles.change}>
        {entries.flatMap(({ id, changes }) =>
          changes.map((change) => {
            const { subject, after } = describeRowChange(change, players);
            return (
              <Row key={`${id}/${subject}`} accessible style={styles.pendingRow}>
                <Text style={styles.shrinkable}>{subject}</Text>
                <Text weight="bold" style={styles.shrinkable}>
                  {after}
                </Text>
              </Row>
            );
          }),
        )}
      </Column>
      {!isDeliveryExpected && (
        <NoticeActions actions={[{ label: 'Discard', onPress: () => setIsConfirming(true) }]} />
      )}
      {isConfirming && (
        <Dialog
          title={`Discard ${countText}?`}
          message="The game goes back to the host’s last scores. This can’t be undone."
          actions={[
            {
              label: `Discard ${countText}`,
              variant: 'danger',
              onPress: () => checkResult(joinedGames.discardPendingEntries(game.id)),
            },
          ]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </NoticeCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  change: { paddingTop: SPACING.md, borderTopWidth: 1, borderColor: `${colors.text}22` },
  values: { alignItems: 'flex-start' },
  pendingRow: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 0 },
  shrinkable: { flexShrink: 1 },
}));
