import type { ComponentProps } from 'react';
import { Page } from '../../components/Page';
import { useProject } from './ProjectLayout';

export function ProjectPage(pageProps: Omit<ComponentProps<typeof Page>, 'subtitle'>) {
  return <Page subtitle={useProject().name} {...pageProps} />;
}
