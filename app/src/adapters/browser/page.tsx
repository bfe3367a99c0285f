/// <reference types="vite/client" />
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import type { ScreenRoot } from '../../ports/navigator';
import { AddressedScreen } from './navigator';
import './page.css';
import { followReleases } from './releases';

export async function showInPage(app: { ScreenRoot: ScreenRoot; launch: () => Promise<void> }): Promise<void> {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no #root');
  void followReleases();
  await app.launch();
  createRoot(container).render(
    <StrictMode>
      <AddressedScreen Root={app.ScreenRoot} />
    </StrictMode>,
  );
}
