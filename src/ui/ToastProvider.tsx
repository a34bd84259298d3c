import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../platform/ServicesContext';
import { useRequiredContext } from '../platform/useRequiredContext';
import { Button } from './Button';
import { Icon } from './Icon';
import { MotionView, useTimingTransition } from './motion';
import { Text } from './Text';
import { MAX_SCREEN_WIDTH, RADII, SPACING } from './theme';
import { createThemedStyles, ThemeProvider, useTheme } from './ThemeProvider';

const TOAST_DURATION_MS = 4000;
const HEADER_HEIGHT = 60;

interface Toast {
  message: string;
  /** An error covers the header. Other toasts appear below it, so that Undo stays in reach. */
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

/** Null hides the current toast. */
type ShowToast = (toast: Toast | null) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const { accessibility } = useServices();
  const { scheme } = useTheme();

  useEffect(() => {
    if (!toast) return;
    accessibility.announceText(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, accessibility]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <ThemeProvider scheme={scheme === 'dark' ? 'light' : 'dark'}>
          <ToastView key={toast.message} toast={toast} onHide={() => setToast(null)} />
        </ThemeProvider>
      )}
    </ToastContext>
  );
}

function ToastView({ toast, onHide }: { toast: Toast; onHide(): void }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const transition = useTimingTransition();
  const { message, isError, action } = toast;
  // Never at the bottom, where it would cover the controls that enter scores.
  const top = insets.top + (isError ? SPACING.xs : HEADER_HEIGHT);
  return (
    <View style={[styles.layer, { top }]}>
      <MotionView
        from={{ translateY: -SPACING.lg }}
        animate={{ translateY: 0 }}
        transition={transition}
        style={[styles.toast, action ? styles.withAction : styles.inert]}
      >
        {isError && <Icon icon={CircleAlert} color="danger" />}
        <Text role="alert" weight="semibold" style={styles.message} maxFontSizeMultiplier={1.4}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="plain"
            size="small"
            onPress={() => {
              onHide();
              action.onPress();
            }}
          />
        )}
      </MotionView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    maxWidth: MAX_SCREEN_WIDTH,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  withAction: { paddingRight: SPACING.xs },
  inert: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
}));
