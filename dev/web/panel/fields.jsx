/** Edits the boolean `field` of a fake service. */
export function FieldCheckbox({label, service, field}) {
  return (
    <label>
      <input
        type="checkbox"
        defaultChecked={service[field]}
        onChange={({target}) =>
          Object.assign(service, {[field]: target.checked})
        }
      />{' '}
      {label}
    </label>
  );
}

export function Select({label, options, defaultValue, onChange}) {
  return (
    <label>
      {label}{' '}
      <select
        aria-label={label}
        defaultValue={defaultValue}
        onChange={({target}) => onChange(target.value)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
