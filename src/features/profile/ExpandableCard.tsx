import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, useState, type ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { formatNumber } from '../../ui/format';
import { Card } from '../../ui/layout';

const COLLAPSED_ROW_COUNT = 4;

interface ExpandableCardProps<Item> {
  items: Item[];
  /** The plural noun for `items`, which completes the button's accessible name. */
  noun: string;
  renderItem(item: Item): ReactNode;
}

export function ExpandableCard<Item extends { key: string }>({
  items,
  noun,
  renderItem,
}: ExpandableCardProps<Item>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  // The button is as tall as a row, so hiding a single row would save nothing.
  const isExpandable = items.length > COLLAPSED_ROW_COUNT + 1;
  const visibleItems = isExpandable && !isExpanded ? items.slice(0, COLLAPSED_ROW_COUNT) : items;
  const hiddenCount = items.length - visibleItems.length;
  const buttonLabel = isExpanded ? 'Show fewer' : `Show ${formatNumber(hiddenCount)} more`;
  return (
    <Card gap="lg">
      {visibleItems.map((item) => (
        <Fragment key={item.key}>{renderItem(item)}</Fragment>
      ))}
      {isExpandable && (
        <Button
          label={buttonLabel}
          accessibleLabel={`${buttonLabel} ${noun}`}
          variant="secondary"
          size="small"
          trailingIcon={isExpanded ? ChevronUp : ChevronDown}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
