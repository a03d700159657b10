import Chip from './Chip';
import Row from './Row';

/** One choice among `options`, each `{ value, label }`. */
export default function RadioChips({ label, options, value, onChange, wrap = true }) {
  return (
    <Row role="radiogroup" aria-label={label} wrap={wrap}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
