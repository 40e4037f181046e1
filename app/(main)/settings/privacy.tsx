import type { ReactNode } from 'react';
import { TextPage } from '@/components/settings/text-page';
import { PRIVACY_PAGE } from '@/constants/text-pages';

export default function PrivacyScreen(): ReactNode {
  return <TextPage content={PRIVACY_PAGE} />;
}
