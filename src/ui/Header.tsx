import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';

import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useIsNarrowScreen } from './useIsNarrowScreen';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
}

export function Header({ title, subtitle, children }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  return (
    <Row gap={isNarrow ? 'sm' : 'md'}>
      <IconButton label="Back" icon={ChevronLeft} onPress={() => navigation.goBack()} />
      <Column fill>
        <Text
          variant={isNarrow ? 'label' : 'heading'}
          weight="bold"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        )}
      </Column>
      {children && <Row gap={isNarrow ? 'xs' : 'sm'}>{children}</Row>}
    </Row>
  );
}
