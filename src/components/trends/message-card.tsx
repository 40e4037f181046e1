import type { ReactNode } from 'react';
import { Card } from '../ui/card';

/** A card that has only a sentence to show, usually because it lacks data. */
export function MessageCard({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Card title={title} subtitle={message}>
      {null}
    </Card>
  );
}
