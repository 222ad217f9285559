import { useEffect, useEffectEvent, useState } from 'react';

const DateTimeInput = ({
  mode,
  value,
  minimumDate,
  maximumDate,
  label,
  language,
  onChange,
}) => {
  // A half-typed or out-of-range value stays here: a phone's picker cannot
  // produce one, so onChange never receives one.
  const [invalidValue, setInvalidValue] = useState(null);

  // Like the inline iOS picker, it reports the value that it opens on.
  const reportValue = useEffectEvent(() => onChange(value));
  useEffect(() => {
    reportValue();
  }, []);

  const handleChange = ({ target }) => {
    setInvalidValue(target.validity.valid ? null : target.value);
    if (target.validity.valid) {
      onChange(target.value);
    }
  };

  return (
    <input
      className="date-time-picker"
      type={mode}
      required
      value={invalidValue ?? value}
      min={minimumDate}
      max={maximumDate}
      aria-label={label}
      lang={language}
      onChange={handleChange}
      onBlur={() => setInvalidValue(null)}
    />
  );
};

export default DateTimeInput;
