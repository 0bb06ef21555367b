import { useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { describeNode, getInitialNodeIndex, type FlowModel, type FlowModelNode } from './flowModel';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];

interface NodeStepperProps {
  model: FlowModel;
  onSelect: (node: FlowModelNode) => void;
  onOpenStep: (stepId: string) => void;
}

/** Lets a screen reader, which cannot pan, move through every step by swiping up and down. */
export function NodeStepper({ model, onSelect, onOpenStep }: NodeStepperProps) {
  const [index, setIndex] = useState(() => getInitialNodeIndex(model));
  const node = model.nodes[index];
  if (!node) return null;
  const stepId = node.scheduledStep.step.id;

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'activate') return onOpenStep(stepId);
    const nextIndex = index + (actionName === 'increment' ? 1 : -1);
    const nextNode = model.nodes[nextIndex];
    if (!nextNode) return;
    setIndex(nextIndex);
    onSelect(nextNode);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label="Step in view"
      aria-valuemin={0}
      aria-valuemax={model.nodes.length}
      aria-valuenow={index + 1}
      aria-valuetext={`${index + 1} of ${model.nodes.length}: ${describeNode(model.project, node)}`}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={handleAction}
      style={StyleSheet.absoluteFill}
    />
  );
}
