import { createContext, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { useRequiredContext } from '../platform/useRequiredContext';
import { Button } from './Button';
import { Column, Row } from './layout';
import { ModalLayer, useOverlayProgress } from './ModalLayer';
import { Portal } from './OverlayHost';
import { Text } from './Text';
import { MAX_SCREEN_WIDTH, RADII, SPACING } from './theme';
import { createThemedStyles } from './ThemeProvider';

const DISMISS_DRAG_DISTANCE = 80;

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** A small button before Close. */
  headerAction?: ReactNode;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

// The slots read this, so that a key press renders the content and not the animated panel.
const ContentContext = createContext<Omit<BottomSheetProps, 'title' | 'onClose'> | null>(null);

/** Open while mounted. It can be rendered anywhere inside a `Screen`. */
export function BottomSheet({ title, onClose, ...content }: BottomSheetProps): ReactNode {
  const closeSheet = useLatestCallback(onClose);
  return (
    <Portal>
      <ContentContext value={content}>
        <ModalLayer placement="bottom" onDismiss={closeSheet}>
          <SheetPanel title={title} onClose={closeSheet} />
        </ModalLayer>
      </ContentContext>
    </Portal>
  );
}

function Slot({ name }: { name: 'headerAction' | 'children' }): ReactNode {
  return useRequiredContext(ContentContext, 'ContentContext')[name];
}

function Subtitle(): ReactNode {
  const { subtitle } = useRequiredContext(ContentContext, 'ContentContext');
  return (
    subtitle !== undefined && (
      <Text variant="caption" color="textMuted">
        {subtitle}
      </Text>
    )
  );
}

function Footer(): ReactNode {
  const styles = useStyles();
  const { footer } = useRequiredContext(ContentContext, 'ContentContext');
  return footer && <View style={styles.footer}>{footer}</View>;
}

function SheetPanel({ title, onClose }: Pick<BottomSheetProps, 'title' | 'onClose'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const progress = useOverlayProgress();
  const dragDistance = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACING.md)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
      dragDistance.set(withSpring(0));
    });

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height + dragDistance.get() }],
  }));
  const insetStyle = {
    marginTop: insets.top + SPACING.sm,
    paddingBottom: Math.max(insets.bottom, SPACING.md),
  };

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.panel, insetStyle, positionStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          <Row gap="xs">
            <Column fill>
              <Text variant="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.15}>
                {title}
              </Text>
              <Subtitle />
            </Column>
            <Slot name="headerAction" />
            <Button label="Close" variant="plain" size="small" onPress={onClose} />
          </Row>
        </View>
      </GestureDetector>
      <ScrollView
        style={styles.scroll}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        <Slot name="children" />
      </ScrollView>
      <Footer />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    width: '100%',
    maxWidth: MAX_SCREEN_WIDTH,
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingBottom: SPACING.xs },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: SPACING.sm,
    marginRight: SPACING.md,
    marginBottom: 2,
    borderRadius: RADII.full,
    backgroundColor: colors.border,
  },
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, gap: SPACING.sm },
}));
