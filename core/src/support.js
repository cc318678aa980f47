const MAX_SUBJECT_LENGTH = 120;
const MAX_MESSAGE_LENGTH = 4000;

const textProblem = (whenEmpty, most) => text => {
  const {length} = [...text.trim()];
  if (length === 0) return whenEmpty;
  if (length > most)
    return `Use at most ${most} characters; this has ${length}`;
};

// Each of these gives a message for the user, or undefined when all is well.
export const subjectProblem = textProblem(
  'Enter a subject',
  MAX_SUBJECT_LENGTH,
);
export const messageProblem = textProblem(
  'Write a message',
  MAX_MESSAGE_LENGTH,
);
