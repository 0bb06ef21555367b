import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { mergePickedPart } from '../../src/adapters/device/mergePickedPart';
import type { DateTimeInputProps } from '../../src/services/deviceComponents';
import './BrowserDateTimeInput.css';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Looks like the compact picker of iOS. A transparent `<input>` covers it and takes the presses. */
export function BrowserDateTimeInput(props: DateTimeInputProps) {
  const { mode, value, displayText, accessibilityLabel, onChange } = props;

  function handleInputText(text: string) {
    const picked = parse(text, INPUT_PATTERNS[mode], value);
    if (isValid(picked)) onChange(mergePickedPart(mode, value, picked));
  }

  return (
    <div className="date-time-input">
      <span aria-hidden>{displayText}</span>
      <input
        type={mode}
        aria-label={accessibilityLabel}
        value={format(value, INPUT_PATTERNS[mode])}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => handleInputText(event.currentTarget.value)}
      />
    </div>
  );
}
