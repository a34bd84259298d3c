import type { ReactNode } from 'react';

import type { SetupFieldsProps } from '../../components/gameFeature';
import { TargetField } from '../../components/TargetField';

export function UnoSetupFields({ draft, onChange }: SetupFieldsProps): ReactNode {
  return <TargetField setup={draft.setup} onChange={(setup) => onChange({ setup })} />;
}
