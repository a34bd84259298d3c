import { useEffect, type ReactNode } from 'react';

import { useServices } from '../platform/ServicesContext';
import { Text } from './Text';

/** Announces `message` itself, because iOS has no live regions. */
export function FieldError({ message }: { message: string }): ReactNode {
  const { accessibility } = useServices();
  useEffect(() => accessibility.announceText(message), [accessibility, message]);
  return (
    <Text variant="caption" weight="semibold" color="danger" role="alert">
      {message}
    </Text>
  );
}
