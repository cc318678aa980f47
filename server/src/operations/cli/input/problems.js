const MOST_SHOWN = 20;

export const describeProblem = ({line, reason}) => `Line ${line}: ${reason}`;

/** The error for a file with bad lines. A file is taken whole or not at all. */
export const refuseFile = (problems, ...advice) =>
  new Error(
    [
      ...problems.slice(0, MOST_SHOWN).map(describeProblem),
      `Nothing was stored. Lines to correct: ${problems.length}.`,
      ...advice,
    ].join('\n'),
  );
