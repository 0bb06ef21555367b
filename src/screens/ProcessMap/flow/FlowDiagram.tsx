import { G, Path } from 'react-native-svg';
import { findMember } from '../../../domain/model/lookups';
import type { ColorName, Theme } from '../../../ui/theme';
import type { FlowModel, FlowModelEdge, FlowModelNode } from './flowModel';
import { StepNode } from './StepNode';

/** Below this scale no text is legible, so nodes are blocks that cost four native views in all. */
const MIN_DETAIL_SCALE = 0.35;
const BLOCK_COLORS = ['outline', 'success', 'accent', 'danger'] as const;

interface EdgesProps {
  edges: readonly FlowModelEdge[];
  color: string;
  strokeWidth: number;
}

/** All `edges` in two paths, since each SVG element is a native view. */
function Edges({ edges, color, strokeWidth }: EdgesProps) {
  if (edges.length === 0) return null;
  const lines = edges.map(({ linePath }) => linePath).join('');
  return (
    <>
      <Path d={lines} fill="none" stroke={color} strokeWidth={strokeWidth} />
      <Path d={edges.map(({ arrowPath }) => arrowPath).join('')} fill={color} />
    </>
  );
}

function getBlockColor({ scheduledStep: { status, isLate } }: FlowModelNode): ColorName {
  if (isLate) return 'danger';
  if (status === 'done') return 'success';
  return status === 'waiting' ? 'outline' : 'accent';
}

function createBlockPath({ rect: { x, y, width, height } }: FlowModelNode): string {
  const radius = 14;
  const corner = (dx: number, dy: number) => `a${radius} ${radius} 0 0 1 ${dx} ${dy}`;
  return [
    `M${x + radius} ${y}H${x + width - radius}${corner(radius, radius)}`,
    `V${y + height - radius}${corner(-radius, radius)}`,
    `H${x + radius}${corner(-radius, -radius)}`,
    `V${y + radius}${corner(radius, -radius)}Z`,
  ].join('');
}

function Blocks({ nodes, theme }: { nodes: readonly FlowModelNode[]; theme: Theme }) {
  return BLOCK_COLORS.map((color) => {
    const blocks = nodes.filter((node) => getBlockColor(node) === color).map(createBlockPath);
    if (blocks.length === 0) return null;
    const fillOpacity = color === 'outline' ? 0.45 : 1;
    return (
      <Path key={color} d={blocks.join('')} fill={theme.colors[color]} fillOpacity={fillOpacity} />
    );
  });
}

interface FlowDiagramProps {
  model: FlowModel;
  theme: Theme;
  /** The zoom that the diagram is seen at, which decides its level of detail. */
  scale: number;
}

/** The edges and nodes of `model`, for use inside an `Svg`. */
export function FlowDiagram({ model: { project, nodes, edges }, theme, scale }: FlowDiagramProps) {
  const { colors } = theme;
  return (
    <G>
      <Edges
        edges={edges.filter(({ isCritical }) => !isCritical)}
        color={colors.outline}
        strokeWidth={Math.max(1.25, 0.3 / scale)}
      />
      <Edges
        edges={edges.filter(({ isCritical }) => isCritical)}
        color={colors.accent}
        strokeWidth={Math.max(2.25, 1.25 / scale)}
      />
      {scale < MIN_DETAIL_SCALE ? (
        <Blocks nodes={nodes} theme={theme} />
      ) : (
        nodes.map(({ rect, scheduledStep: { step, status, isLate }, isCritical }) => (
          <StepNode
            key={step.id}
            rect={rect}
            step={step}
            member={findMember(project, step.assigneeId)}
            status={status}
            isLate={isLate}
            isCritical={isCritical}
            theme={theme}
          />
        ))
      )}
    </G>
  );
}
