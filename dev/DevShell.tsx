import './dev.css';

import type { ReactElement } from 'react';

import type { DevEnvironment } from './devEnvironment';
import { App } from '../src/App';
import { BillingPanel } from './panel/BillingPanel';
import { CalendarPanel } from './panel/CalendarPanel';
import { ClockPanel } from './panel/ClockPanel';
import { DataPanel } from './panel/DataPanel';
import { DictationPanel } from './panel/DictationPanel';
import { DocumentPanel } from './panel/DocumentPanel';
import { AuthenticationPrompt, LockPanel } from './panel/LockPanel';
import { NotificationBanner, NotificationPanel } from './panel/NotificationPanel';
import { StoragePanel } from './panel/StoragePanel';
import { SyncPanel } from './panel/SyncPanel';
import { WidgetPanel } from './panel/WidgetPanel';
import { DialogOverlay } from './services/browserDialogs';

const PANELS = [
  DataPanel,
  ClockPanel,
  NotificationPanel,
  BillingPanel,
  WidgetPanel,
  LockPanel,
  CalendarPanel,
  DictationPanel,
  DocumentPanel,
  SyncPanel,
  StoragePanel,
];

export function DevShell({ environment }: { environment: DevEnvironment }): ReactElement {
  return (
    <div className="dev-shell">
      <main className="dev-phone">
        <App services={environment.services} />
        <NotificationBanner environment={environment} />
        <DialogOverlay />
        <AuthenticationPrompt environment={environment} />
      </main>
      <aside className="dev-panel" aria-label="Control panel">
        {PANELS.map((Panel, index) => (
          <Panel key={index} environment={environment} />
        ))}
      </aside>
    </div>
  );
}
