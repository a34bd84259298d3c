import type { ScreenState } from '../support/screenStates';

export const screenStates: ScreenState[] = [{ name: 'first use', async open() {} }];
