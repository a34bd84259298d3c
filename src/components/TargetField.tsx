import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';

import { validateTarget } from '../scoring/games/roundScoring';
import type { GameSetup } from '../scoring/types';
import { Button } from '../ui/Button';
import { formatNumber } from '../ui/format';
import { ListRow } from '../ui/ListRow';
import { useFeedback } from '../ui/useFeedback';
import { NumberEntrySheet } from './keypad/NumberEntrySheet';

interface TargetFieldProps {
  setup: GameSetup;
  isOptional?: boolean;
  onChange(setup: GameSetup): void;
}

export function TargetField({ setup, isOptional, onChange }: TargetFieldProps): ReactNode {
  const { showError } = useFeedback();
  const [isEditing, setIsEditing] = useState(false);
  const description =
    setup.winMode === 'low' ? 'Ends when anyone reaches it' : 'First to reach it ends the game';

  function submitTarget(target: number | null): void {
    const failure = validateTarget({ ...setup, target });
    if (failure) return showError(failure.message);
    onChange({ ...setup, target });
    setIsEditing(false);
  }

  return (
    <>
      <ListRow
        icon={Flag}
        label="Target"
        description={setup.target === null ? 'Play until you end the game' : description}
        value={setup.target === null ? 'None' : formatNumber(setup.target)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <NumberEntrySheet
          title="Target"
          caption={description}
          initialValue={setup.target}
          headerAction={
            isOptional && (
              <Button
                label="No target"
                variant="secondary"
                size="small"
                onPress={() => submitTarget(null)}
              />
            )
          }
          onSubmit={submitTarget}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
