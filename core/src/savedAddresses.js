const MAX_LABEL_LENGTH = 40;
export const MAX_SAVED_ADDRESSES = 100;

/** Why a text cannot name a saved address; undefined if it can. */
export function labelProblem(label) {
  const {length} = label.trim();
  if (length === 0) return 'Give this address a name';
  if (length > MAX_LABEL_LENGTH)
    return `Use at most ${MAX_LABEL_LENGTH} characters`;
}
