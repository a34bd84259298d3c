import type { ReactNode } from 'react';

import { TRANSPORT_OPTIONS } from '../../components/sync/transportOptions';
import type { TransportKind } from '../../sync/transport/types';
import { SegmentedControl } from '../../ui/SegmentedControl';

interface TransportControlProps {
  value: TransportKind;
  onChange(transport: TransportKind): void;
}

export function TransportControl({ value, onChange }: TransportControlProps): ReactNode {
  return (
    <SegmentedControl<TransportKind>
      label="Connect over"
      options={TRANSPORT_OPTIONS}
      value={value}
      onChange={(transport) => transport !== value && onChange(transport)}
    />
  );
}
