import Bug from 'lucide-react-native/icons/bug';
import Share from 'lucide-react-native/icons/share';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../platform/ServicesContext';
import { Icon } from '../../ui/Icon';
import { Card, Column, Row } from '../../ui/layout';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';

const OUTGOING_DATA = [
  {
    icon: Share,
    title: 'What you share',
    description: 'Backups, spreadsheets and images go only where you send them.',
  },
  {
    icon: Wifi,
    title: 'Games you play together',
    description:
      'That game’s names and scores go straight to the phones in it, over Wi-Fi or Bluetooth.',
  },
  {
    icon: Bug,
    title: 'Crash reports',
    description:
      'If the app fails, it may send technical details, with the screen and the type of game. Never names or scores.',
  },
];

export function AboutCard(): ReactNode {
  const { system } = useServices();
  return (
    <Card>
      <Row style={styles.heading}>
        <SectionLabel>About</SectionLabel>
        <Text variant="caption" color="textMuted">{`Version ${system.appVersion}`}</Text>
      </Row>
      <Text>Scorekeeper has no account, ads or tracking. Only these leave your phone:</Text>
      {OUTGOING_DATA.map(({ icon, title, description }) => (
        <Row key={title} gap="md" style={styles.item}>
          <Icon icon={icon} color="accent" size={20} />
          <Column fill>
            <Text weight="semibold">{title}</Text>
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  item: { alignItems: 'flex-start' },
});
