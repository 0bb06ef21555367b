import { FormSection } from '../../components/form/FormScreen';
import { formatEstimate } from '../../domain/format/stepLabels';
import type { Step } from '../../domain/model/project';
import { parseEstimate } from '../../domain/parseDuration';
import { Chip, ChipGroup } from '../../ui/Chip';
import { TextField } from '../../ui/TextField';

const PRESET_HOURS = { work: [0.25, 0.5, 1, 2, 4, 8], delay: [1, 4, 24, 48, 168] };
const PLACEHOLDERS = { work: '1.5, 90m or 1h 30m', delay: '12h or 3 days' };

interface EstimateFieldProps {
  kind: Step['kind'];
  text: string;
  error: string | undefined;
  onChange: (text: string) => void;
}

export function EstimateField({ kind, text, error, onChange }: EstimateFieldProps) {
  const formatHours = (estHours: number) => formatEstimate({ kind, estHours });
  const hours = parseEstimate(text, kind);
  const formattedText = hours.ok ? formatHours(hours.value) : text;
  return (
    <FormSection fieldName="estHours">
      <TextField
        label="Estimate"
        placeholder={PLACEHOLDERS[kind]}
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
        {PRESET_HOURS[kind].map(formatHours).map((presetText) => (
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
