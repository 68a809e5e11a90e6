import './preview.css';

import type { ReactElement } from 'react';

import { App } from '@/App';
import type { Services } from '@/services/types';

import { DevPanel } from './DevPanel';

export function BrowserPreview({ services }: { services: Services }): ReactElement {
  return (
    <>
      <App services={services} />
      <DevPanel />
    </>
  );
}
