import type { Point } from './geometry';

// These functions bound the size of a path by the size of the chart, whatever the number of entries.

/** Keeps the first point in each square cell of cellSize pixels. */
export function removeOverlappingPoints(points: Point[], cellSize: number): Point[] {
  const pointsByCell = new Map<string, Point>();
  for (const point of points) {
    const cellKey = `${Math.floor(point.x / cellSize)} ${Math.floor(point.y / cellSize)}`;
    if (!pointsByCell.has(cellKey)) pointsByCell.set(cellKey, point);
  }
  return [...pointsByCell.values()];
}

/** Keeps both ends of a line, and its highest and lowest point in each column of columnWidth pixels. */
export function downsampleLine(points: Point[], columnWidth: number): Point[] {
  const topPoints = new Map<number, Point>();
  const bottomPoints = new Map<number, Point>();
  for (const point of points) {
    const columnIndex = Math.floor(point.x / columnWidth);
    if (point.y < (topPoints.get(columnIndex)?.y ?? Infinity)) topPoints.set(columnIndex, point);
    if (point.y > (bottomPoints.get(columnIndex)?.y ?? -Infinity)) bottomPoints.set(columnIndex, point);
  }
  const keptPoints = new Set([points[0], points.at(-1), ...topPoints.values(), ...bottomPoints.values()]);
  return points.filter((point) => keptPoints.has(point));
}
