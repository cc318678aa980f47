import {forbidden} from './errors.js';

export const ROLES = ['feed', 'metrics', 'support', 'chain', 'treasury'];

/** Whoever holds OPS_TOKEN, as `request.staff` gives them. */
export const OPERATOR = Object.freeze({id: null, name: 'OPS_TOKEN'});

/** Makes the options of a route for keys of these roles. OPS_TOKEN may call any. */
export const forRoles =
  (...roles) =>
  (summary, schema, config) => ({
    config: {...config, access: 'ops', roles},
    schema: {
      summary,
      description: `For ${holdersOf(roles)}.`,
      tags: ['operations'],
      ...schema,
    },
  });

const holdersOf = roles =>
  roles.length > 0 ? `a ${roles.join(' or ')} key` : 'OPS_TOKEN';

export const forOperator = forRoles();
export const forFeed = forRoles('feed');
export const forMetrics = forRoles('metrics');
export const forSupport = forRoles('support');
export const forChain = forRoles('chain');
export const forTreasury = forRoles('treasury');

export const hasRole = (staff, roles = []) =>
  staff === OPERATOR || roles.includes(staff?.role);

export function assertRole(staff, roles = []) {
  if (hasRole(staff, roles)) return;
  throw forbidden({
    code: 'wrong_role',
    message: `This needs ${holdersOf(roles)}, and yours is a ${staff.role} key.`,
  });
}
