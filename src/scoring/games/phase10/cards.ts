/** `low` is a card from 1 to 9, and `high` is a card from 10 to 12. */
export const PHASE10_CARD_POINTS = { low: 5, high: 10, skip: 15, wild: 25 };
