import { DAY_MS, formatDateTime, HOUR_MS, MINUTE_MS } from '@goreto/core';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { TEST_LOGINS } from '../sample/accounts';
import type { StackUrls } from '../stack/addresses';
import { MODEL_MODES } from '../standIns/model/StandInModel';
import type { OutboxEntry } from '../standIns/outboxes';
import { PAYMENT_MODES, REFUND_MODES } from '../standIns/wallet';
import type { DevApi } from './createDevApi';
import { renderPage } from './renderPage';

const SHOWN_ENTRY_COUNT = 3;
const CLOCK_STEPS = {
  '+31 min': 31 * MINUTE_MS,
  '+4 hours': 4 * HOUR_MS,
  '+1 day': DAY_MS,
  '+7 days': 7 * DAY_MS,
};

interface RpcButtonProps {
  method: string;
  argument: unknown;
  label: string;
  isPressed?: boolean;
}

/** public/panel.js turns a click into a call of the dev API. */
function RpcButton({ method, argument, label, isPressed }: RpcButtonProps): ReactNode {
  return (
    <button data-method={method} data-argument={JSON.stringify(argument)} aria-pressed={isPressed}>
      {label}
    </button>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

function OutboxSection({ title, entries }: { title: string; entries: OutboxEntry[] }): ReactNode {
  return (
    <Section title={title}>
      {entries.length === 0 && <p>Nothing sent yet.</p>}
      {entries.slice(0, SHOWN_ENTRY_COUNT).map((entry, index) => (
        <p key={index} className="entry">
          <small>To {entry.recipient}</small> <b>{entry.title}</b> {entry.text}
        </p>
      ))}
    </Section>
  );
}

function WalletSection({ api }: { api: DevApi }): ReactNode {
  const { paymentMode, refundMode } = api.wallet.behaviour;
  return (
    <Section title="Wallet">
      <p>Payments</p>
      {PAYMENT_MODES.map((mode) => (
        <RpcButton
          key={mode}
          method="wallet/setBehaviour"
          argument={{ paymentMode: mode }}
          label={mode}
          isPressed={mode === paymentMode}
        />
      ))}
      <p>Delayed payments</p>
      <RpcButton method="wallet/decideDelayedPayments" argument="completed" label="complete them" />
      <RpcButton method="wallet/decideDelayedPayments" argument="failed" label="fail them" />
      <p>Refunds</p>
      {REFUND_MODES.map((mode) => (
        <RpcButton
          key={mode}
          method="wallet/setBehaviour"
          argument={{ refundMode: mode }}
          label={mode}
          isPressed={mode === refundMode}
        />
      ))}
    </Section>
  );
}

export function renderPanelControls(api: DevApi, urls: StackUrls, realModelUrl?: string): string {
  return renderToStaticMarkup(
    <>
      <Section title="Test logins">
        {TEST_LOGINS.map(({ id, label }) => (
          <a key={id} className="button" target="app" href={`/login/app/${id}`}>
            {label}
          </a>
        ))}
        <a className="button" target="_blank" href="/login/staff/admin">
          Staff site
        </a>
        <p>
          Or type any mobile number in the app and read its code below.{' '}
          <a href={urls.app}>Open the app alone</a>
        </p>
      </Section>
      <OutboxSection title="SMS outbox" entries={api.sms.listEntries()} />
      <WalletSection api={api} />
      <Section title="Clock">
        <p>{formatDateTime(api.clock.now())}, Nepal time. Moving it runs the sweeps.</p>
        {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
          <RpcButton key={label} method="clock/advance" argument={durationMs} label={label} />
        ))}
      </Section>
      <Section title="Language model">
        <p>
          {realModelUrl
            ? `Using the server at ${realModelUrl}.`
            : 'This is not a real model: it fills templates from the records that it is sent.'}
        </p>
        {!realModelUrl &&
          MODEL_MODES.map((mode) => (
            <RpcButton
              key={mode}
              method="model/setMode"
              argument={mode}
              label={mode}
              isPressed={mode === api.model.mode}
            />
          ))}
      </Section>
      <OutboxSection title="Push outbox" entries={api.push.listEntries()} />
      <OutboxSection title="Mail outbox" entries={api.mail.listEntries()} />
    </>,
  );
}

export function renderPanelPage(urls: StackUrls): string {
  return renderPage(
    'Goreto',
    <main className="workbench">
      <iframe name="app" title="Goreto" src={urls.app} allow="clipboard-write" />
      <button id="toggle">Dev</button>
      <aside id="controls" aria-label="Dev panel" />
      <script src="/panel.js" defer />
    </main>,
  );
}
