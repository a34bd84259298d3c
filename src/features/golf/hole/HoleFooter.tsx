import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';

import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';

interface HoleFooterProps {
  hole: number;
  holes: number[];
  incompleteHoles: number[];
  /** False for a guest, because only the host ends a game. */
  canFinish: boolean;
  onSelectHole(hole: number): void;
  onFinish(): void;
  onOpenGrid(): void;
}

/** The primary button leads to the next hole, then to a skipped hole, then to the end. */
export function HoleFooter(props: HoleFooterProps): ReactNode {
  const { hole, holes, incompleteHoles, canFinish, onSelectHole, onFinish, onOpenGrid } = props;
  const isFirstHole = hole === holes[0];
  const isLastHole = hole === holes.at(-1);
  const isReadyToFinish = canFinish && incompleteHoles.length === 0;
  const nextHole = isLastHole ? incompleteHoles.find((other) => other !== hole) : hole + 1;
  const hasNextButton = nextHole !== undefined && !isReadyToFinish;

  return (
    <>
      <IconButton
        label="Previous hole"
        icon={ChevronLeft}
        variant="footer"
        isRepeatable
        isDisabled={isFirstHole}
        onPress={() => onSelectHole(hole - 1)}
      />
      {hasNextButton && isLastHole && canFinish && (
        <Button label="Finish" variant="secondary" onPress={onFinish} />
      )}
      {hasNextButton && (
        <Button
          label={`Hole ${nextHole}`}
          accessibleLabel={`Go to hole ${nextHole}`}
          trailingIcon={ArrowRight}
          flex={3}
          onPress={() => onSelectHole(nextHole)}
        />
      )}
      {!hasNextButton && canFinish && (
        <Button label="Finish round" icon={Flag} flex={1} onPress={onFinish} />
      )}
      {!hasNextButton && !canFinish && (
        <Button label="See the scorecard" flex={1} onPress={onOpenGrid} />
      )}
      {isReadyToFinish && !isLastHole && (
        <IconButton
          label="Next hole"
          icon={ChevronRight}
          variant="footer"
          onPress={() => onSelectHole(hole + 1)}
        />
      )}
    </>
  );
}
