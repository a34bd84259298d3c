import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';

interface NoticeAction {
  label: string;
  onPress(): void;
}

/** The buttons of a `NoticeCard`, whose background a secondary `Button` does not stand out from. */
export function NoticeActions({
  actions,
}: {
  actions: (NoticeAction | false | undefined)[];
}): ReactNode {
  const styles = useStyles();
  const shownActions = actions.filter((action) => !!action);
  if (shownActions.length === 0) return null;
  return (
    <View style={styles.row}>
      {shownActions.map(({ label, onPress }) => (
        <Touchable key={label} label={label} onPress={onPress} style={styles.button}>
          <Text weight="semibold" align="center" maxFontSizeMultiplier={1.5}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
}));
