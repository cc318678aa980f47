/** The options of a route that needs the operations token. */
export const forStaff = (summary, schema) => ({
  config: {access: 'ops'},
  schema: {summary, tags: ['operations'], ...schema},
});
