import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { ScrollView, StyleSheet } from 'react-native';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { SCREEN_STYLES } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const NEW_MAP_PROMPTS = [
  'We need a new office printer. Jun gets quotes, Mina approves one, then Ravi orders it.',
  'Plan a ten-minute video, from script to publishing, for a team of three.',
  'List the steps to get a new colleague ready for their first day.',
];

function listRevisionPrompts(lastStepTitle: string): string[] {
  return [
    `Add a legal review before ${lastStepTitle}`,
    'Which steps could run at the same time?',
    'Split the longest step into smaller ones',
  ];
}

interface ExamplePromptsProps {
  /** Undefined when the map has no steps. */
  lastStepTitle: string | undefined;
  /** Undefined hides the examples, so that a tap cannot overwrite typed text. */
  onChoose: ((prompt: string) => void) | undefined;
}

export function ExamplePrompts({ lastStepTitle, onChoose }: ExamplePromptsProps) {
  const prompts = lastStepTitle ? listRevisionPrompts(lastStepTitle) : NEW_MAP_PROMPTS;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[SCREEN_STYLES.scrollContent, styles.content]}
    >
      <EmptyState
        icon={Sparkles}
        title={lastStepTitle ? 'What should change?' : 'Describe the work'}
        message="You’ll get a draft to review. The map changes only when you apply it."
      />
      {onChoose && (
        <RowGroup>
          {prompts.map((prompt) => (
            <Touchable
              key={prompt}
              aria-label={`Use example: ${prompt}`}
              onPress={() => onChoose(prompt)}
              style={styles.example}
            >
              <Text variant="subhead" style={styles.prompt}>
                {prompt}
              </Text>
              <Icon glyph={CornerDownLeft} color="accent" size={18} />
            </Touchable>
          ))}
        </RowGroup>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACE.sm },
  example: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  prompt: { flex: 1 },
});
