const MOST_SHOWN = 20;

/** A problem is at a `line`, or at an `item` of a JSON list. */
export const describeProblem = ({line, item, reason}) =>
  `${item ? `Item ${item}` : `Line ${line}`}: ${reason}`;

/** The error for a file with bad lines. A file is taken whole or not at all. */
export const refuseFile = (problems, ...advice) =>
  new Error(
    [
      ...problems.slice(0, MOST_SHOWN).map(describeProblem),
      `Nothing was stored. Lines to correct: ${problems.length}.`,
      ...advice,
    ].join('\n'),
  );
