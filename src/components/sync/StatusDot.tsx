import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../ui/theme';

/** Decorative: the text beside it gives the state. */
export function StatusDot({ isLive }: { isLive: boolean }): ReactNode {
  return <View style={[styles.dot, isLive ? styles.live : styles.offline]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: RADII.full },
  live: { backgroundColor: '#17B374' },
  offline: { backgroundColor: '#E0A010' },
});
