import type { ReactNode } from 'react';

import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

interface RecordRowProps {
  /** The accessible name of the whole row. */
  label: string;
  leading: ReactNode;
  title: string;
  detail: string;
  value: string;
  bar: ReactNode;
}

export function RecordRow({
  label,
  leading,
  title,
  detail,
  value,
  bar,
}: RecordRowProps): ReactNode {
  return (
    <Row gap="md" accessible role="img" aria-label={label}>
      {leading}
      <Column fill gap="xs">
        <Row>
          <Column fill>
            <Text weight="semibold" numberOfLines={2} maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.6}>
              {detail}
            </Text>
          </Column>
          <Text variant="heading" maxFontSizeMultiplier={1.2}>
            {value}
          </Text>
        </Row>
        {bar}
      </Column>
    </Row>
  );
}
