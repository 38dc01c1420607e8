import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { LayoutSize } from '../../hooks/useLayoutSize';
import { COLORS } from '../../theme/colors';
import { BORDER_WIDTH } from '../../theme/spacing';
import type { Cell } from '../../types/cell';
import { createCellPath, createRectPath } from '../../utils/pixelPath';
import FilledPath from '../common/FilledPath';
import { computeLineChartLayout, type PlotData } from './lineChartLayout';

const CELL_SIZE = 4;
const MARKER_CELL_COUNT = 3;
const DOT_SIZE = 2;

interface LinePlotProps {
  data: PlotData;
  hasMarkers: boolean;
  size: LayoutSize;
}

/** Returns one rectangle per column, from the centre of a cell in that column to baselineY. */
function createAreaPath(cells: readonly Cell[], baselineY: number): string {
  const rowsByColumn = new Map(cells.map(({ x, y }) => [x, y]));
  return Array.from(rowsByColumn, ([column, row]) =>
    createRectPath(column * CELL_SIZE, baselineY, CELL_SIZE, (row + 0.5) * CELL_SIZE - baselineY),
  ).join('');
}

export default function LinePlot({ data, hasMarkers, size }: LinePlotProps): ReactElement {
  // A margin of one cell on each side leaves room for the markers.
  const grid = {
    columnCount: Math.floor(size.width / CELL_SIZE) - 2,
    rowCount: Math.round(size.height / CELL_SIZE) - 2,
  };
  const { vertices, line, dots, baselineRow } = computeLineChartLayout(data, grid);
  const baselineY = (baselineRow + 0.5) * CELL_SIZE;
  // An area would hide the dots on one side of the line.
  const areaEdge = dots.length > 0 ? [] : line;
  const cellsAbove = areaEdge.filter(({ y }) => y < baselineRow);
  const cellsBelow = areaEdge.filter(({ y }) => y > baselineRow);
  const doMarkersFit = vertices.length * MARKER_CELL_COUNT <= grid.columnCount;
  const markers = hasMarkers && doMarkersFit ? vertices : [];

  return (
    <Svg {...size} viewBox={`${-CELL_SIZE} ${-CELL_SIZE} ${size.width} ${size.height}`}>
      <FilledPath d={createAreaPath(cellsAbove, baselineY)} fill={COLORS.tertiaryFill} />
      <FilledPath d={createAreaPath(cellsBelow, baselineY)} fill={COLORS.secondaryFill} />
      <FilledPath d={createCellPath(dots, CELL_SIZE, DOT_SIZE)} fill={COLORS.secondaryFill} />
      {data.axisKind === 'signed' && (
        <Path
          d={`M0 ${baselineY}h${grid.columnCount * CELL_SIZE}`}
          stroke={COLORS.border}
          strokeWidth={BORDER_WIDTH}
        />
      )}
      <FilledPath
        d={
          createCellPath(line, CELL_SIZE) +
          createCellPath(markers, CELL_SIZE, MARKER_CELL_COUNT * CELL_SIZE)
        }
        fill={COLORS.primaryFill}
      />
      <FilledPath d={createCellPath(markers, CELL_SIZE)} fill={COLORS.background} />
    </Svg>
  );
}
