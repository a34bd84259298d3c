import type { ReactNode } from 'react';

import type { SetupFieldsProps } from '../../components/gameFeature';
import {
  DEFAULT_FARKLE_TARGET,
  FARKLE_ENTRY_THRESHOLDS,
  FARKLE_TARGET_RANGE,
} from '../../scoring/games/farkle/constants';
import { formatNumber } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';

const THRESHOLD_LABEL = 'Points to get on the board';
const THRESHOLD_OPTIONS = FARKLE_ENTRY_THRESHOLDS.map((value) => ({
  value,
  label: formatNumber(value),
}));

export function FarkleSetupFields({ draft: { setup }, onChange }: SetupFieldsProps): ReactNode {
  return (
    <>
      <Row>
        <Column fill>
          <Text weight="semibold" maxFontSizeMultiplier={1.2}>
            Target
          </Text>
        </Column>
        <Stepper
          label="target"
          value={setup.target ?? DEFAULT_FARKLE_TARGET}
          min={FARKLE_TARGET_RANGE.minimum}
          max={FARKLE_TARGET_RANGE.maximum}
          step={FARKLE_TARGET_RANGE.step}
          onChange={(target) => onChange({ setup: { ...setup, target } })}
        />
      </Row>
      <Column>
        <Text weight="semibold">{THRESHOLD_LABEL}</Text>
        <Text variant="caption" color="textMuted">
          Needed in one turn before anything counts
        </Text>
      </Column>
      <SegmentedControl
        label={THRESHOLD_LABEL}
        options={THRESHOLD_OPTIONS}
        value={setup.options.entryThreshold}
        onChange={(entryThreshold) =>
          onChange({ setup: { ...setup, options: { entryThreshold } } })
        }
      />
    </>
  );
}
