import type { ReactNode } from 'react';
import { Header } from '../ui/header';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';

export function Paywall(): ReactNode {
  return (
    <Screen header={<Header leading="close" />}>
      <Text variant="title" role="heading" isCentered>
        Lulltide Plus
      </Text>
    </Screen>
  );
}
