async function otherHolder(tx, userId, documentKey) {
  // Two accounts that send one document together are decided in turn.
  await tx.query('SELECT pg_advisory_xact_lock(hashtext($1))', [documentKey]);
  return tx.one(
    `SELECT user_id FROM kyc_submissions
     WHERE document_key = $1 AND user_id <> $2 AND status <> 'rejected' LIMIT 1`,
    [documentKey, userId],
  );
}

/** One of this user's, or of anyone who has sent this document. */
const staffRejection = (tx, userId, documentKey) =>
  tx.one(
    `SELECT id FROM kyc_submissions
     WHERE rejected_by_staff AND user_id IN (
       SELECT $1::uuid UNION SELECT user_id FROM kyc_submissions WHERE document_key = $2)
     ORDER BY id DESC LIMIT 1`,
    [userId, documentKey],
  );

/** Notes for staff on why earlier submissions forbid an automatic approval. */
export async function doubtsFromHistory(tx, userId, documentKey = null) {
  const other = documentKey && (await otherHolder(tx, userId, documentKey));
  const rejection = await staffRejection(tx, userId, documentKey);
  return [
    other && `User ${other.userId} has used this document`,
    rejection && `Staff rejected submission ${rejection.id}`,
  ].filter(Boolean);
}
