import { useState } from 'react';

import { applyKey, evaluateExpression, type KeypadKey } from './expression';

interface KeypadInput {
  expression: string;
  value: number | null;
  isEdited: boolean;
  pressKey(key: KeypadKey): void;
  /** Returns to showing the stored value. */
  resetInput(): void;
}

/** Shows `storedValue` until a key is pressed. A digit replaces it; any other key edits it. */
export function useKeypadInput(storedValue: number | null): KeypadInput {
  const [typedExpression, setTypedExpression] = useState<string | null>(null);
  const storedExpression = storedValue === null ? '' : String(storedValue);
  const expression = typedExpression ?? storedExpression;
  return {
    expression,
    value: evaluateExpression(expression),
    isEdited: typedExpression !== null,
    pressKey: (key) =>
      setTypedExpression((current) =>
        applyKey(current ?? (/\d/.test(key) ? '' : storedExpression), key),
      ),
    resetInput: () => setTypedExpression(null),
  };
}
