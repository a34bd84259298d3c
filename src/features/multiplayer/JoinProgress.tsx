import Download from 'lucide-react-native/icons/download';
import Hand from 'lucide-react-native/icons/hand';
import Radio from 'lucide-react-native/icons/radio';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useServices } from '../../platform/ServicesContext';
import { EmptyState } from '../../ui/EmptyState';
import { useTheme } from '../../ui/ThemeProvider';

const STAGES = {
  connecting: {
    icon: Radio,
    title: 'Connecting…',
    message: 'If your phone asks to find nearby devices, allow it.',
  },
  waitingForApproval: {
    icon: Hand,
    title: 'Waiting for the host',
    message: 'Your request is on the host’s screen. Ask them to tap Let in.',
  },
  loading: { icon: Download, title: 'You’re in', message: 'Getting the scores so far…' },
};

export function JoinProgress({ stage }: { stage: keyof typeof STAGES }): ReactNode {
  const { colors } = useTheme();
  const { accessibility } = useServices();
  useEffect(() => accessibility.announceText(STAGES[stage].title), [accessibility, stage]);
  return (
    <EmptyState {...STAGES[stage]}>
      <ActivityIndicator aria-hidden color={colors.accent} />
    </EmptyState>
  );
}
