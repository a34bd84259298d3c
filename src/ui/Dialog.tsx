import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Button, type ButtonVariant } from './Button';
import { Column } from './layout';
import { ModalLayer, useOverlayProgress } from './ModalLayer';
import { Portal } from './OverlayHost';
import { Text } from './Text';
import { RADII, SPACING } from './theme';
import { createThemedStyles } from './ThemeProvider';

export interface DialogAction {
  label: string;
  variant?: ButtonVariant;
  onPress(): void;
}

interface DialogProps {
  title: string;
  message?: string;
  actions: DialogAction[];
  cancelLabel?: string;
  onCancel(): void;
  children?: ReactNode;
}

/** Open while mounted. It can be rendered anywhere inside a `Screen`. */
export function Dialog(props: DialogProps): ReactNode {
  return (
    <Portal>
      <ModalLayer placement="center" onDismiss={props.onCancel}>
        <DialogPanel {...props} />
      </ModalLayer>
    </Portal>
  );
}

function DialogPanel({
  title,
  message,
  actions,
  cancelLabel = 'Cancel',
  onCancel,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const progress = useOverlayProgress();
  const appearanceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.92 + 0.08 * progress.get() }],
  }));
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onCancel}
      style={[styles.panel, appearanceStyle]}
    >
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <Column gap="sm">
          <Text variant="heading" role="heading" align="center">
            {title}
          </Text>
          {message !== undefined && (
            <Text color="textMuted" align="center">
              {message}
            </Text>
          )}
        </Column>
        {children}
        <Column gap="sm">
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </Column>
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    width: '88%',
    maxWidth: 380,
    maxHeight: '86%',
    backgroundColor: colors.surface,
    borderRadius: RADII.sheet,
  },
  content: { padding: 20, paddingTop: SPACING.xl, gap: SPACING.lg },
}));
