import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GameLabel } from '../../db/backupRepository';
import { formatDate, formatNumber } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { CARD_PADDING, Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';

const MAX_ITEM_COUNT = 50;

interface NoticeProps {
  message: string;
  /** The games or players that `message` is about. */
  items?: string[];
  hint?: string;
}

export function formatGameLabel({ title, startedAt }: GameLabel): string {
  return `${title} · ${formatDate(startedAt)}`;
}

export function Notice({ message, items = [], hint }: NoticeProps): ReactNode {
  const styles = useStyles();
  const hiddenCount = items.length - MAX_ITEM_COUNT;
  return (
    <View style={styles.notice}>
      <Icon icon={TriangleAlert} size={20} />
      <Column gap="xs" fill>
        <Text role="alert" weight="semibold">
          {message}
        </Text>
        {hint !== undefined && <Text variant="caption">{hint}</Text>}
        {items.slice(0, MAX_ITEM_COUNT).map((item, index) => (
          <Text key={index} variant="caption" weight="semibold" style={styles.item}>
            {item}
          </Text>
        ))}
        {hiddenCount > 0 && (
          <Text variant="caption">{`and ${formatNumber(hiddenCount)} more`}</Text>
        )}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: CARD_PADDING,
    borderRadius: RADII.control,
    backgroundColor: colors.warningSurface,
  },
  item: {
    paddingTop: SPACING.sm,
    marginTop: SPACING.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.textMuted,
  },
}));
