import {FieldCheckbox, Select} from './fields';

const OUTCOMES = ['succeed', 'cancel', 'error', 'slow', 'pending'];

export function BillingControls({billing}) {
  return (
    <section>
      <h2>Store</h2>
      <div className="controls">
        <Select
          label="Purchase outcome"
          options={OUTCOMES}
          defaultValue={billing.outcome}
          onChange={outcome => Object.assign(billing, {outcome})}
        />
        <FieldCheckbox
          label="Store available"
          service={billing}
          field="isStoreAvailable"
        />
        <FieldCheckbox
          label="Trial eligible"
          service={billing}
          field="isTrialEligible"
        />
        <button onClick={() => billing.approvePendingPurchase()}>
          Approve pending
        </button>
        <button onClick={() => billing.expireEntitlement()}>Expire Pro</button>
      </div>
    </section>
  );
}
