import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { sumValues } from '../../scoring/numbers';
import type { CardColor, CardFace } from '../art/PlayingCard';
import { evaluateExpression, type KeypadKey } from '../keypad/expression';
import { useKeypadInput } from '../keypad/useKeypadInput';

/** One counter of a `CardCounter`. */
export interface CardKind {
  label: string;
  points: number;
  face: CardFace;
  color?: CardColor;
}

export type InputMode = 'cards' | 'keypad';

export interface PointsInput {
  mode: InputMode;
  cards: CardKind[];
  expression: string;
  value: number | null;
  isEdited: boolean;
  setMode(mode: InputMode): void;
  addCard(card: CardKind): void;
  /** Backspace edits the input of the current mode, and then that of the other one. */
  pressKey(key: KeypadKey): void;
  /** Returns to showing the stored value, in the same mode. */
  resetInput(): void;
}

/** Adds counted cards to typed points, so that changing the mode loses neither. */
export function usePointsInput(storedValue: number | null, initialMode: InputMode): PointsInput {
  const [mode, setMode] = useState(initialMode);
  const [cards, setCards] = useState<CardKind[]>([]);
  const hasCards = cards.length > 0;
  // A counted card replaces the stored value, as a digit does.
  const keypad = useKeypadInput(hasCards ? null : storedValue);

  const cardTerm = hasCards ? String(sumValues(cards.map(({ points }) => points))) : '';
  const operator = hasCards && /^\d/.test(keypad.expression) ? '+' : '';
  const expression = cardTerm + operator + keypad.expression;

  const pressKey = useLatestCallback((key: KeypadKey) => {
    if (key === 'backspace' && hasCards && (mode === 'cards' || keypad.expression === '')) {
      setCards((current) => current.slice(0, -1));
    } else keypad.pressKey(key);
  });
  const addCard = useLatestCallback((card: CardKind) => setCards((current) => [...current, card]));

  return {
    mode,
    cards,
    expression,
    value: evaluateExpression(expression),
    isEdited: hasCards || keypad.isEdited,
    setMode,
    addCard,
    pressKey,
    resetInput() {
      setCards([]);
      keypad.resetInput();
    },
  };
}
