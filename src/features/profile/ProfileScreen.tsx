import type { ReactNode } from 'react';

import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';

export function ProfileScreen(): ReactNode {
  return <Screen header={<Header title="Not built yet" />}>{null}</Screen>;
}
