import { useState } from 'react';

export function Section({ title, children }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** A button that stays disabled until its asynchronous `onRun` settles. */
export function Action({ label, onRun }) {
  const [isRunning, setIsRunning] = useState(false);

  async function runAction() {
    setIsRunning(true);
    try {
      await onRun();
    } finally {
      setIsRunning(false);
    }
  }

  return (
    <button type="button" disabled={isRunning} onClick={runAction}>
      {label}
    </button>
  );
}

export function Toggle({ label, isOn, onChange }) {
  return (
    <label>
      <input
        type="checkbox"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

export function Choice({ label, options, value, onChange }) {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
