import type { ReactNode } from 'react';
import type { TextPageContent } from '@/constants/text-pages';
import { Card } from '../ui/card';
import { Header } from '../ui/header';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';

export function TextPage({ content }: { content: TextPageContent }): ReactNode {
  return (
    <Screen header={<Header title={content.title} />}>
      <Card tone="primary">
        <Text variant="heading">{content.summary}</Text>
      </Card>
      {content.sections.map(({ heading, paragraphs }) => (
        <Card key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
