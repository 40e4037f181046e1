import type { ReactNode } from 'react';
import { TextPage } from '@/components/settings/text-page';
import { TERMS_PAGE } from '@/constants/text-pages';

export default function TermsScreen(): ReactNode {
  return <TextPage content={TERMS_PAGE} />;
}
