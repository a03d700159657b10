import { MINUTE_MS } from '../../../rules/time.js';
import { useAppearance, useColors } from '../../context/AppearanceContext';
import { DISPLAY_FONT, radii, sizes, spacing, typography } from '../../theme/tokens';

/** Returns `{ date: 'YYYY-MM-DD', time: 'HH:MM' }` in the browser's time zone. */
function splitLocalDateTime(instant) {
  const text = new Date(instant - instant.getTimezoneOffset() * MINUTE_MS).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** The input is uncontrolled, because a half-typed value is not a Date. */
export default function DateTimeInput({ label, mode, value, onChange }) {
  const { scheme } = useAppearance();
  const colors = useColors();
  const parts = splitLocalDateTime(value);

  function handleChange({ target }) {
    const { date, time } = { ...parts, [mode]: target.value };
    const newValue = new Date(`${date}T${time}`);
    if (!Number.isNaN(newValue.getTime())) onChange(newValue);
  }

  function restoreValue({ target }) {
    target.value = parts[mode];
  }

  return (
    <input
      aria-label={label}
      type={mode}
      required
      defaultValue={parts[mode]}
      onChange={handleChange}
      onBlur={restoreValue}
      style={{ ...STYLE, color: colors.text, backgroundColor: colors.raised, colorScheme: scheme }}
    />
  );
}

const STYLE = {
  ...typography.input,
  fontFamily: DISPLAY_FONT,
  minHeight: sizes.touchTarget,
  paddingInline: spacing.md,
  border: 'none',
  borderRadius: radii.md,
};
