import { createDevServerClient } from '../createDevServerClient';
import { BILLING_OUTCOMES } from '../fakeBilling';
import { Action, Choice, Section, Toggle } from './controls';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

export function ProSection({ device }) {
  if (!device.services) {
    return null;
  }
  const { account, entitlement } = device.services;
  const { apiUrl, billing, clock } = device.platform;

  /** A guest has only the cached flag; an account follows the server. */
  async function setPro(isPro) {
    if (!isPro) {
      billing.setOrders([]);
    }
    if (account.isSignedIn()) {
      const { email } = account.getAccount();
      await createDevServerClient(apiUrl).setPro(email, isPro);
    } else {
      entitlement.setExpiresAt(isPro ? clock.now() + YEAR_MS : null);
    }
  }

  return (
    <Section title="Pro">
      <Toggle label="Pro" isOn={entitlement.isPro()} onChange={setPro} />
      <Choice
        label="Billing"
        options={BILLING_OUTCOMES}
        value={billing.getOutcome()}
        onChange={billing.setOutcome}
      />
      {billing.getOrders().some(order => order.state === 'pending') && (
        <Action label="Approve purchase" onRun={billing.approvePendingOrders} />
      )}
      <Action label="Lapse subscription" onRun={() => setPro(false)} />
    </Section>
  );
}
