import { downsampleLine, removeOverlappingPoints } from './downsampling';

it('downsampleLine keeps the ends and the extremes of a column in order', () => {
  const points = [5, 6, 9, 4, 1, 3].map((y, x) => ({ x, y }));
  expect(downsampleLine(points, 10).map(({ y }) => y)).toEqual([5, 9, 1, 3]);
});

it('removeOverlappingPoints keeps one point in each cell', () => {
  const points = [0, 1, 7].map((y) => ({ x: 0, y }));
  expect(removeOverlappingPoints(points, 6).map(({ y }) => y)).toEqual([0, 7]);
});
