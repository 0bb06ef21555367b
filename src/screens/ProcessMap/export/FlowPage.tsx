import { G, Rect, Text } from 'react-native-svg';
import { LIGHT_THEME } from '../../../ui/theme';
import { FlowDiagram } from '../flow/FlowDiagram';
import { CRITICAL_PATH_LABEL, type FlowModel } from '../flow/flowModel';
import { FONT_FAMILY } from '../flow/StepNode';
import { wrapText } from '../flow/wrapText';

const MIN_CONTENT_WIDTH = 360;
const MARGIN = 28;
const TITLE_FONT_SIZE = 22;
const TITLE_LINE_HEIGHT = 28;
const CAPTION_FONT_SIZE = 13;
const CAPTION_LINE_HEIGHT = 22;
/** The heading grows with a diagram that is wider than this, to stay legible beside it. */
const HEADING_REFERENCE_WIDTH = 1000;

/** The geometry, in points, of a page that has a heading above the whole diagram. */
export function layOutPage(model: FlowModel) {
  const contentWidth = Math.max(MIN_CONTENT_WIDTH, model.width);
  const headingScale = Math.max(1, contentWidth / HEADING_REFERENCE_WIDTH);
  const margin = MARGIN * headingScale;
  const titleLines = wrapText(model.project.name, TITLE_FONT_SIZE, contentWidth / headingScale, 4);
  const hasLegend = model.nodes.some(({ isCritical }) => isCritical);
  const titleHeight = titleLines.length * TITLE_LINE_HEIGHT;
  const headingHeight = titleHeight + (hasLegend ? 2 : 1) * CAPTION_LINE_HEIGHT;
  const diagramY = 2 * margin + headingHeight * headingScale;
  return {
    width: contentWidth + 2 * margin,
    height: diagramY + model.height + margin,
    margin,
    headingScale,
    titleLines,
    titleHeight,
    hasLegend,
    diagramY,
  };
}

interface FlowPageProps {
  model: FlowModel;
  page: ReturnType<typeof layOutPage>;
  caption: string;
}

/** The exported picture, for use inside an `Svg`. It is always light, as it may be printed. */
export function FlowPage({ model, page, caption }: FlowPageProps) {
  const { colors } = LIGHT_THEME;
  const captionY = page.titleHeight + CAPTION_LINE_HEIGHT - 4;
  const legendY = captionY + CAPTION_LINE_HEIGHT;
  const captionProps = { fontSize: CAPTION_FONT_SIZE, fill: colors.textSecondary };
  return (
    <>
      <Rect width={page.width} height={page.height} fill={colors.background} />
      <G
        transform={`translate(${page.margin} ${page.margin}) scale(${page.headingScale})`}
        fontFamily={FONT_FAMILY}
      >
        {page.titleLines.map((line, index) => (
          <Text
            key={index}
            y={TITLE_FONT_SIZE + index * TITLE_LINE_HEIGHT}
            fontSize={TITLE_FONT_SIZE}
            fontWeight="700"
            fill={colors.text}
          >
            {line}
          </Text>
        ))}
        <Text y={captionY} {...captionProps}>
          {caption}
        </Text>
        {page.hasLegend && (
          <>
            <Rect y={legendY - 6} width={18} height={3} rx={1.5} fill={colors.accent} />
            <Text x={26} y={legendY} {...captionProps}>
              {CRITICAL_PATH_LABEL}
            </Text>
          </>
        )}
      </G>
      <G transform={`translate(${(page.width - model.width) / 2} ${page.diagramY})`}>
        <FlowDiagram model={model} theme={LIGHT_THEME} scale={1} />
      </G>
    </>
  );
}
