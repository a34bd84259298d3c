import type { ReactNode } from 'react';

import { Card, Column } from '../../../ui/layout';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';

interface TermsProps {
  title: string;
  /** Maps each term to its explanation, in display order. */
  terms: Record<string, string>;
}

export function Terms({ title, terms }: TermsProps): ReactNode {
  return (
    <Section title={title}>
      <Card>
        {Object.entries(terms).map(([term, explanation]) => (
          <Column key={term} accessible>
            <Text weight="semibold" color="accent">
              {term}
            </Text>
            <Text>{explanation}</Text>
          </Column>
        ))}
      </Card>
    </Section>
  );
}
