import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Avatar } from '../../components/players/Avatar';
import { assignDistinctColors, getUnusedColor } from '../../scoring/playerColors';
import type { HostAddress } from '../../sync/transport/types';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Card, Column, Row } from '../../ui/layout';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/ThemeProvider';
import { PeerRow } from './PeerRow';
import type { NearbyHostScan } from './useNearbyHosts';

interface NearbyHostListProps {
  scan: NearbyHostScan;
  onJoin(address: HostAddress): void;
}

export function NearbyHostList({ scan, onJoin }: NearbyHostListProps): ReactNode {
  const { colors } = useTheme();
  const { hosts, isSettled } = scan;
  const spinner = <ActivityIndicator aria-hidden color={colors.accent} />;
  if (hosts.length === 0) {
    return (
      <EmptyState
        icon={isSettled ? SearchX : BluetoothSearching}
        title={isSettled ? 'No hosts nearby' : 'Looking for games…'}
        message="Ask the host to open Play together in their game and choose Bluetooth."
      >
        {spinner}
      </EmptyState>
    );
  }
  const firstColor = getUnusedColor([]);
  const hostColors = assignDistinctColors(hosts.map(() => firstColor));
  return (
    <Column gap="sm">
      <Row style={styles.heading}>
        <SectionLabel>Nearby games</SectionLabel>
        {spinner}
      </Row>
      <Card>
        {hosts.map(({ address, label }, index) => (
          <PeerRow
            key={address.hostId}
            avatar={<Avatar name={label} color={hostColors[index] ?? firstColor} />}
            action={
              <Button
                label="Ask to join"
                accessibleLabel={`Ask to join ${label}`}
                size="small"
                onPress={() => onJoin(address)}
              />
            }
          >
            <Text weight="semibold">{label}</Text>
            <Text variant="caption" color="textMuted">
              Hosting now
            </Text>
          </PeerRow>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { justifyContent: 'space-between' } });
