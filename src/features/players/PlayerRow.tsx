import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { Avatar } from '../../components/players/Avatar';
import type { PlayerListing } from '../../db/playerRepository';
import { formatCount } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/layout';
import { ListCard } from '../../ui/ListCard';
import { Text } from '../../ui/Text';

interface PlayerRowProps {
  player: PlayerListing;
  onOpen(): void;
  onEdit(): void;
}

export function PlayerRow({ player, onOpen, onEdit }: PlayerRowProps): ReactNode {
  const { name, color, finishedGameCount } = player;
  const detail =
    finishedGameCount === 0 ? 'No games yet' : `${formatCount(finishedGameCount, 'game')} played`;
  return (
    <ListCard
      label={`${name}, ${detail}`}
      onPress={onOpen}
      action={<IconButton label={`Edit ${name}`} icon={Pencil} variant="plain" onPress={onEdit} />}
    >
      <Avatar name={name} color={color} size={44} />
      <Column fill>
        <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {name}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.6}>
          {detail}
        </Text>
      </Column>
    </ListCard>
  );
}
