import type { ReactNode } from 'react';
import { TextPage } from '@/components/settings/text-page';
import { DISCLAIMER_PAGE } from '@/constants/text-pages';

export default function DisclaimerScreen(): ReactNode {
  return <TextPage content={DISCLAIMER_PAGE} />;
}
