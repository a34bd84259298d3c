import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Column, Row } from '../../../ui/layout';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { RADII } from '../../../ui/theme';
import { createThemedStyles } from '../../../ui/ThemeProvider';

/** A numbered sequence of instructions. */
export function Steps({ title, steps }: { title: string; steps: string[] }): ReactNode {
  const styles = useStyles();
  return (
    <Section title={title}>
      <Card>
        {steps.map((step, index) => (
          <Row key={step} gap="md" accessible style={styles.step}>
            <View style={styles.number}>
              <Text variant="caption" weight="bold" color="onAccent" allowFontScaling={false}>
                {index + 1}
              </Text>
            </View>
            <Column fill style={styles.text}>
              <Text>{step}</Text>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: { alignItems: 'flex-start' },
  number: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.accent,
  },
  text: { paddingTop: 2 },
}));
