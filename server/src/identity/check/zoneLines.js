// Finds the machine-readable zone by its geometry: two or three rows of evenly
// spaced marks, one under the other.

const MIN_MARKS = 20;
// A picture of noise must not cost minutes. A page of print has far fewer.
const MAX_MARKS = 20_000;
const MAX_SKEW = 0.45;

const median = values => [...values].sort((a, b) => a - b)[values.length >> 1];

/** The least-squares line through `[x, y]` points, as a function of x. */
function fitLine(points) {
  const mean = axis =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  const [meanX, meanY] = [mean(0), mean(1)];
  let covariance = 0;
  let variance = 0;
  for (const [x, y] of points) {
    covariance += (x - meanX) * (y - meanY);
    variance += (x - meanX) ** 2;
  }
  return x => meanY + (variance && covariance / variance) * (x - meanX);
}

/** How far `mark` is from where `row` is heading, or Infinity if it cannot join. */
function misfit(row, mark) {
  const last = row.at(-1);
  const gap = mark.x - last.x;
  const sizeRatio = mark.height / last.height;
  if (gap < 0.45 * last.height || sizeRatio < 0.6 || sizeRatio > 1.65)
    return Infinity;
  const from = row[Math.max(row.length - 8, 0)];
  const settled = row.length >= 4;
  const slope = settled ? (last.y - from.y) / (last.x - from.x) : 0;
  const offset = Math.abs(mark.y - last.y - slope * gap) / last.height;
  if (
    offset > (settled ? 0.35 : MAX_SKEW) ||
    (!settled && gap > 2.6 * last.height)
  )
    return Infinity;
  return offset + 1 / row.length;
}

function chainMarks(marks) {
  const rows = [];
  let open = [];
  for (const mark of marks) {
    // A row stays open across three lost characters.
    open = open.filter(row => mark.x - row.at(-1).x < 5.5 * row.at(-1).height);
    const misfits = open.map(row => misfit(row, mark));
    const least = Math.min(...misfits);
    if (least < Infinity) {
      open[misfits.indexOf(least)].push(mark);
    } else {
      rows.push([mark]);
      open.push(rows.at(-1));
    }
  }
  return rows.filter(row => row.length >= MIN_MARKS);
}

/** Numbers a row's marks by column, allowing for lost ones and for perspective. */
function numberColumns(row) {
  const gaps = row.slice(1).map((mark, index) => mark.x - row[index].x);
  const numbered = [{...row[0], column: 0}];
  row.slice(1).forEach((mark, index) => {
    const pitch = median(gaps.slice(Math.max(index - 8, 0), index + 9));
    const last = numbered.at(-1);
    const steps = (mark.x - last.x) / pitch;
    if (Math.round(steps) >= 1 && Math.abs(steps - Math.round(steps)) < 0.3) {
      numbered.push({...mark, column: last.column + Math.round(steps)});
    }
  });
  return numbered;
}

/** The centre of a column, and the step to the next, from the marks near it. */
function cellAt(marks, column) {
  const near = [...marks]
    .sort((a, b) => Math.abs(a.column - column) - Math.abs(b.column - column))
    .slice(0, 14);
  const x = fitLine(near.map(mark => [mark.column, mark.x]));
  const y = fitLine(near.map(mark => [mark.column, mark.y]));
  return {
    x: x(column),
    y: y(column),
    stepX: x(column + 1) - x(column),
    stepY: y(column + 1) - y(column),
  };
}

function toLine(row) {
  const marks = numberColumns(row);
  if (marks.length < Math.max(MIN_MARKS, 0.75 * row.length)) return [];
  const length = marks.at(-1).column + 1;
  return [
    {marks, length, start: cellAt(marks, 0), middle: cellAt(marks, length / 2)},
  ];
}

/** Where `point` lies from `cell`, in characters along the line and below it. */
function relativeTo({x, y, stepX, stepY}, point) {
  const scale = stepX ** 2 + stepY ** 2;
  return {
    along: ((point.x - x) * stepX + (point.y - y) * stepY) / scale,
    below: ((point.y - y) * stepX - (point.x - x) * stepY) / scale,
  };
}

/** The nearest line of the same pitch that runs just under `upper`. */
function lineUnder(upper, lines) {
  return lines
    .filter(line => Math.abs(line.middle.stepX / upper.middle.stepX - 1) < 0.12)
    .map(line => ({line, ...relativeTo(upper.middle, line.middle)}))
    .filter(
      ({along, below}) => Math.abs(along) < 8 && below > 1.1 && below < 3.6,
    )
    .sort((a, b) => a.below - b.below)[0]?.line;
}

/**
 * The ways to lay `columns` cells over the lines. One line fixes both ends,
 * and the others, which may have lost or gained a mark, are aligned with it.
 */
function layCells(lines, columns) {
  const [guide] = [...lines].sort(
    (a, b) => Math.abs(a.length - columns) - Math.abs(b.length - columns),
  );
  const spare = guide.length - columns;
  if (Math.abs(spare) > 3) return [];
  return Array.from({length: Math.abs(spare) + 1}, (_, choice) => {
    const corner = cellAt(guide.marks, choice * Math.sign(spare));
    return lines.map(line => {
      const first =
        line.length === columns
          ? 0
          : Math.round(relativeTo(line.start, corner).along);
      return Array.from({length: columns}, (__, column) =>
        cellAt(line.marks, first + column),
      );
    });
  });
}

/**
 * Every place where a zone in one of `layouts` might be, as `{layout, grid}`.
 * A grid holds a list of cells for each line.
 */
export function findZones(marks, layouts) {
  if (marks.length > MAX_MARKS) return [];
  const lines = chainMarks(marks).flatMap(toLine);
  return lines.flatMap(top =>
    layouts.flatMap(layout => {
      const stack = [top];
      while (stack.length < layout.lines.length) {
        const next = lineUnder(stack.at(-1), lines);
        if (!next) return [];
        stack.push(next);
      }
      return layCells(stack, layout.lines[0].length).map(grid => ({
        layout,
        grid,
      }));
    }),
  );
}
