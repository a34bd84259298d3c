import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from '../../ui/Icon';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/ThemeProvider';

interface NoticeCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A warning with its explanation. `children` hold the details and the next step. */
export function NoticeCard({ icon, title, message, children }: NoticeCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Column gap="xs" accessible role="alert">
        <Row>
          <Icon icon={icon} size={20} />
          <Text variant="label" weight="bold" style={styles.title}>
            {title}
          </Text>
        </Row>
        <Text>{message}</Text>
      </Column>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { backgroundColor: colors.warningSurface },
  title: { flex: 1 },
}));
