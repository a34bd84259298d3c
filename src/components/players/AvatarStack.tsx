import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GamePlayer } from '../../scoring/types';
import { Avatar } from './Avatar';

const MAX_UNSTACKED_COUNT = 5;

export function AvatarStack({ players }: { players: GamePlayer[] }): ReactNode {
  const spacingStyle = players.length > MAX_UNSTACKED_COUNT ? styles.stacked : styles.spaced;
  return (
    <View style={styles.row}>
      {players.map(({ seat, displayName, color }) => (
        <View key={seat} style={seat > 0 && spacingStyle}>
          <Avatar name={displayName} color={color} size={22} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spaced: { marginLeft: 3 },
  stacked: { marginLeft: -4 },
});
