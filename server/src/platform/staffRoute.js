/** The options of a route that needs the operations token. */
export const forStaff = (summary, schema, config) => ({
  config: {...config, access: 'ops'},
  schema: {summary, tags: ['operations'], ...schema},
});
