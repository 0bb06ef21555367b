import { FormSection } from '../../components/form/FormScreen';
import { formatDuration } from '../../domain/format/quantities';
import type { Step } from '../../domain/model/project';
import { parseDuration } from '../../domain/parseDuration';
import { Chip, ChipGroup } from '../../ui/Chip';
import { TextField } from '../../ui/TextField';

const PRESET_HOURS = { work: [0.25, 0.5, 1, 2, 4, 8], delay: [1, 4, 12, 24, 48] };

interface EstimateFieldProps {
  kind: Step['kind'];
  text: string;
  error: string | undefined;
  onChange: (text: string) => void;
}

export function EstimateField({ kind, text, error, onChange }: EstimateFieldProps) {
  const hours = parseDuration(text);
  const formattedText = hours.ok ? formatDuration(hours.value) : text;
  return (
    <FormSection fieldName="estHours">
      <TextField
        label="Estimate"
        placeholder="1.5, 90m or 1h 30m"
        // A decimal pad lacks ":", "h" and "m". Android shows its text keyboard for this type.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        value={text}
        hint={formattedText === text ? undefined : `That’s ${formattedText}.`}
        error={error}
        onChangeText={onChange}
      />
      <ChipGroup>
        {PRESET_HOURS[kind].map(formatDuration).map((presetText) => (
          <Chip
            key={presetText}
            role="radio"
            label={presetText}
            isSelected={presetText === formattedText}
            onPress={() => onChange(presetText)}
          />
        ))}
      </ChipGroup>
    </FormSection>
  );
}
